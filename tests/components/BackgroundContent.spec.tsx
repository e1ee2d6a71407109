import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import {
  BackgroundContent,
  useHiddenBackground,
} from '~/components/BackgroundContent';

function Sheet() {
  useHiddenBackground();
  return null;
}

function Page({ isSheetOpen }: { isSheetOpen: boolean }) {
  return (
    <BackgroundContent>
      <Text>Home</Text>
      {isSheetOpen && <Sheet />}
    </BackgroundContent>
  );
}

it('is hidden from screen readers while a sheet is open', async () => {
  await render(<Page isSheetOpen />);

  expect(screen.queryByText('Home')).not.toBeOnTheScreen();
});

it('is accessible again after the sheet closes', async () => {
  await render(<Page isSheetOpen />);

  await screen.rerender(<Page isSheetOpen={false} />);

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
