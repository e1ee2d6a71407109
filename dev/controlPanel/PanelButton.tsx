import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

type Props = { label: string; onPress: () => void };

export function PanelButton({ label, onPress }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      onPress={onPress}
    >
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { padding: 10, borderRadius: 8, backgroundColor: '#454955' },
  pressed: { opacity: 0.7 },
  label: {
    fontSize: 14,
    fontWeight: '600',
    textAlign: 'center',
    color: '#FFFFFF',
  },
});
