import { expect } from '@playwright/test';

import { connectAssistant } from '~dev/mcp/assistant';
import { startRedirectListener } from '~dev/mcp/redirectListener';

import { submitCode } from '../connector/signInPage';
import { type AppDriver, getWordList } from './appDriver';

/** Opens Pair, and signs the official client in through the sign-in page in a second tab. */
export async function signInThroughBrowser(
  app: AppDriver,
  mcpUrl: string,
  decision: 'Allow' | 'Deny',
) {
  await app.openConnections();
  await app.pressButton('Show my four words');
  const codeWords = getWordList(app.page, 'Code words');
  await expect(codeWords).toHaveCount(4);
  const redirectListener = await startRedirectListener();

  async function signIn(authorizationUrl: URL) {
    const signInPage = await app.page.context().newPage();
    await signInPage.goto(authorizationUrl.href);
    await submitCode(signInPage, (await codeWords.allTextContents()).join(' '));

    const matchWords = getWordList(signInPage, 'Match words');
    await expect(matchWords).toHaveCount(2);
    await expect(getWordList(app.page, 'Match words')).toHaveText(
      await matchWords.allTextContents(),
    );
    await app.pressButton(decision);

    await signInPage.waitForURL(`${redirectListener.url}?**`);
    await signInPage.close();
    return redirectListener.parameters;
  }

  return connectAssistant({
    mcpUrl,
    name: 'Claude',
    redirectUrl: redirectListener.url,
    signIn,
  }).finally(redirectListener.close);
}
