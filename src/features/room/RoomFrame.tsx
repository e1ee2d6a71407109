import {
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '~/features/room/drawing/artwork';
import { radius } from '~/theme';

const INITIAL_SIZE = { width: 360, height: 500 };
// Below this height the artwork is unrecognizable, so the frame stays empty.
const MIN_HEIGHT = 120;

type Props = { children: (size: Size) => ReactNode; testID?: string };

/** Fills its parent and passes its size to `children`. */
export function RoomFrame({ children, testID }: Props): ReactElement {
  const frameRef = useRef<View>(null);
  const [{ width, height }, setSize] = useState<Size>(INITIAL_SIZE);
  const size = useMemo(() => ({ width, height }), [width, height]);

  // onLayout fires after the first paint; a layout effect measures before it.
  useLayoutEffect(() => {
    frameRef.current?.measure((_x, _y, measuredWidth, measuredHeight) =>
      setSize({ width: measuredWidth, height: measuredHeight }),
    );
  }, []);

  return (
    <View
      ref={frameRef}
      testID={testID}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={styles.frame}
    >
      {width > 0 && height >= MIN_HEIGHT && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', borderRadius: radius.sheet },
});
