import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { Character } from '~/features/room/character/Character';
import { renderScreen } from '~tests/support/renderScreen';
import { createTestRuntime } from '~tests/support/testRuntime';

const IdleCharacter = () => <Character pose="idle" size={140} />;

function getPartStyles() {
  return screen
    .getByTestId('character-idle', { includeHiddenElements: true })
    .queryAll((element) => element.props.jestAnimatedStyle !== undefined)
    .map(getAnimatedStyle);
}

async function sampleStyles() {
  await act(() => jest.advanceTimersByTime(100));
  const before = getPartStyles();
  await act(() => jest.advanceTimersByTime(300));
  return { before, after: getPartStyles() };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  'idle',
  'waving',
  'sleeping',
  'listening',
  'celebrating',
  'concerned',
])('hides the %s pose from screen readers', async (pose) => {
  await render(<Character pose={pose} size={140} />);

  expect(
    screen.getByTestId(`character-${pose}`, { includeHiddenElements: true }),
  ).not.toBeVisible();
});

it('animates outside a navigator', async () => {
  await render(<IdleCharacter />);

  const { before, after } = await sampleStyles();

  expect(after).not.toEqual(before);
});

it('causes no React render per frame', async () => {
  const onRender = jest.fn();
  await render(
    <Profiler id="character" onRender={onRender}>
      <IdleCharacter />
    </Profiler>,
  );
  onRender.mockClear();

  await sampleStyles();

  expect(onRender).not.toHaveBeenCalled();
});

it('stops when its screen loses focus', async () => {
  const { navigation } = await renderScreen(IdleCharacter, {
    runtime: createTestRuntime(),
  });

  await act(() => navigation.navigate('Settings'));

  const { before, after } = await sampleStyles();
  expect(after).toEqual(before);
});

it('holds a still pose under Reduce Motion', async () => {
  await render(<IdleCharacter />);
  const [, setReduceMotion] = jest.mocked(AccessibilityInfo.addEventListener)
    .mock.lastCall;

  await act(() => setReduceMotion(true));

  const { before, after } = await sampleStyles();
  expect(after).toEqual(before);
});
