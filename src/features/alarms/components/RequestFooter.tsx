import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RequestBar } from '~/features/alarmRequest/RequestBar';
import { useBottomPadding } from '~/hooks/useBottomPadding';
import { spacing } from '~/theme';

type Props = { onListeningChange?: (isListening: boolean) => void };

export function RequestFooter({ onListeningChange }: Props): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <RequestBar onListeningChange={onListeningChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
