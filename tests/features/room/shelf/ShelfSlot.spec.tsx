import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { Group } from '~/features/room/drawing/Group';
import { ShelfSlot } from '~/features/room/shelf/ShelfSlot';

jest.useFakeTimers();

async function renderSlot(isNew) {
  await render(
    <Group y={100}>
      <ShelfSlot x={0} isNew={isNew}>
        <Text>6:30</Text>
      </ShelfSlot>
    </Group>,
  );
  return screen.getByText('6:30').parent;
}

it('drops a new alarm from the top of the room', async () => {
  const slot = await renderSlot(true);
  expect(slot).toHaveAnimatedStyle({ transform: [{ translateY: -100 }] });

  await act(() => jest.advanceTimersByTime(1000));

  expect(slot).toHaveAnimatedStyle({ transform: [{ translateY: 0 }] });
});

it('starts an existing alarm on the shelf', async () => {
  expect(await renderSlot(false)).toHaveAnimatedStyle({
    transform: [{ translateY: 0 }],
  });
});
