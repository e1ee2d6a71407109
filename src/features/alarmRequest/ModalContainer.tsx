import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Keeps VoiceOver inside the sheet, and closes the sheet on its escape gesture. */
export function ModalContainer({ children }: PropsWithChildren): ReactElement {
  const { dismiss } = useBottomSheetModal();

  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={() => dismiss()}
      style={styles.container}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
