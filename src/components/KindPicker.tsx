import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { playHaptic } from '~/components/haptics';
import { KindOption } from '~/components/KindOption';
import { ALARM_KINDS, type AlarmKind } from '~/domain/alarm';
import { useIsFontEnlarged } from '~/hooks/useIsFontEnlarged';
import { useRuntime } from '~/hooks/useRuntime';
import { spacing } from '~/theme';

type Props = { kind: AlarmKind; onChange: (kind: AlarmKind) => void };

/** Plays a preview of the instrument whenever an option is pressed. */
export function KindPicker({ kind, onChange }: Props): ReactElement {
  const { soundPlayer } = useRuntime().services;
  const isFontEnlarged = useIsFontEnlarged();

  useEffect(() => () => soundPlayer.stop(), [soundPlayer]);

  function selectKind(selectedKind: AlarmKind): void {
    playHaptic('selection');
    soundPlayer.playPreview(selectedKind);
    onChange(selectedKind);
  }

  return (
    <View
      role="radiogroup"
      style={[styles.group, !isFontEnlarged && styles.row]}
    >
      {ALARM_KINDS.map((optionKind) => (
        <KindOption
          key={optionKind}
          kind={optionKind}
          isSelected={optionKind === kind}
          isFullWidth={isFontEnlarged}
          onPress={() => selectKind(optionKind)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  row: { flexDirection: 'row' },
});
