import { openURL } from 'expo-linking';

import { showToast } from '~/components/toast/showToast';
import { getAssistantListingUrl } from '~/features/connections/connectorLinks';
import { copyText } from '~/features/connections/copyText';
import type { Services } from '~/services';

export function copyCodeWords(codeWords: string[]): Promise<void> {
  return copyText(codeWords.join(' '), 'Words copied');
}

/** Copies `codeWords` for the sign-in page, then opens the listing. Never rejects. */
export async function openAssistantListing(
  { config, crashReporter }: Services,
  codeWords: string[],
): Promise<void> {
  await copyCodeWords(codeWords);
  try {
    await openURL(getAssistantListingUrl(config));
  } catch (error) {
    crashReporter.reportError(error);
    showToast({
      type: 'error',
      message:
        "Couldn't open the assistant. Go back and copy the connector address instead.",
    });
  }
}
