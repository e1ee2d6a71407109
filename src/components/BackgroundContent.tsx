import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetHiddenContext = createContext<((isHidden: boolean) => void) | null>(
  null,
);

/** Wraps what a sheet covers. Android has no `accessibilityViewIsModal`, so TalkBack would reach it. */
export function BackgroundContent({
  children,
}: PropsWithChildren): ReactElement {
  const [isHidden, setIsHidden] = useState(false);

  return (
    <SetHiddenContext value={setIsHidden}>
      <View
        // Otherwise each change would move the children to another native parent.
        collapsable={false}
        importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
        style={styles.content}
      >
        {children}
      </View>
    </SetHiddenContext>
  );
}

/** Hides the enclosing `BackgroundContent` from TalkBack while the caller is mounted. */
export function useHiddenBackground(): void {
  const setIsHidden = use(SetHiddenContext);

  useEffect(() => {
    setIsHidden?.(true);
    return () => setIsHidden?.(false);
  }, [setIsHidden]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
