import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ReliabilityNotice } from '~/components/ReliabilityNotice';
import { renderScreen } from '~tests/support/renderScreen';
import { createTestRuntime } from '~tests/support/testRuntime';

it('mentions the autostart setting on Android only', async () => {
  await renderScreen(ReliabilityNotice, { runtime: createTestRuntime() });

  expect(screen.queryAllByText(/Autostart/)).toHaveLength(
    Platform.OS === 'android' ? 1 : 0,
  );
});
