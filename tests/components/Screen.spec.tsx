import { HeaderHeightContext } from '@react-navigation/elements';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';

import { Screen } from '~/components/Screen';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const WINDOW_HEIGHT = 800;
const HEADER_HEIGHT = 80;
const KEYBOARD_HEIGHT = 300;

it('pads its content by the keyboard height on Android only', async () => {
  await render(
    <HeaderHeightContext value={HEADER_HEIGHT}>
      <Screen>{null}</Screen>
    </HeaderHeightContext>,
  );
  await fireEvent(screen.root!, 'layout', {
    persist: jest.fn(),
    nativeEvent: { layout: { y: 0, height: WINDOW_HEIGHT - HEADER_HEIGHT } },
  });

  await act(() =>
    DeviceEventEmitter.emit(
      Platform.OS === 'android' ? 'keyboardDidShow' : 'keyboardWillShow',
      { endCoordinates: { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT } },
    ),
  );

  expect(StyleSheet.flatten(screen.root!.props.style).paddingBottom).toBe(
    Platform.OS === 'android' ? KEYBOARD_HEIGHT : undefined,
  );
});
