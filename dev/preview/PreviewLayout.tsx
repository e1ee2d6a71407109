import { type ReactElement, type ReactNode, useState } from 'react';
import {
  Pressable,
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
} from 'react-native';

const MIN_SIDE_BY_SIDE_WIDTH = 760;

type Props = { controlPanel: ReactNode; children: ReactNode };

/** Shows the control panel beside the app, or collapsed below it in a narrow window. */
export function PreviewLayout({ controlPanel, children }: Props): ReactElement {
  const isSideBySide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  return (
    <View style={[styles.page, isSideBySide && styles.sideBySide]}>
      <View style={isSideBySide ? styles.deviceFrame : styles.fullWindow}>
        {children}
      </View>
      {isSideBySide ? (
        controlPanel
      ) : (
        <View>
          {isPanelOpen && <View style={styles.overlay}>{controlPanel}</View>}
          <Pressable
            role="button"
            aria-expanded={isPanelOpen}
            onPress={() => setIsPanelOpen(!isPanelOpen)}
          >
            <Text style={styles.toggle}>Control panel</Text>
          </Pressable>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: '#2A2D35' },
  sideBySide: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
  },
  deviceFrame: {
    width: 390,
    height: '100%',
    maxHeight: 844,
    borderRadius: 24,
    overflow: 'hidden',
  },
  fullWindow: { flex: 1, overflow: 'hidden' },
  overlay: {
    position: 'absolute',
    bottom: '100%',
    width: '100%',
    backgroundColor: '#2A2D35',
  },
  toggle: { padding: 4, fontSize: 12, textAlign: 'center', color: '#ECEDF1' },
});
