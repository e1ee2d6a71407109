import { screen } from '@testing-library/react-native';

import { PrivacyScreen } from '~/screens/PrivacyScreen';
import { renderScreen } from '~tests/support/renderScreen';
import { createTestRuntime } from '~tests/support/testRuntime';

test('has a section for each location of data', async () => {
  await renderScreen(PrivacyScreen, {
    runtime: createTestRuntime(),
    name: 'Privacy',
  });

  expect(
    screen.getAllByRole('heading').map((heading) => heading.props.children),
  ).toEqual([
    'Only on this phone',
    "On Bellwren's server",
    'With other companies',
  ]);
});

test.each([
  ['ios', /^Apple tells this phone/],
  ['android', /^Google tells this phone/],
] as const)('names the push gateway of %s', async (platform, expectedText) => {
  const runtime = createTestRuntime();
  runtime.services.config.platform = platform;
  await renderScreen(PrivacyScreen, { runtime, name: 'Privacy' });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
