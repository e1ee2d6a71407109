import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type ViewStyle } from 'react-native';

import { KIND_APPEARANCE } from '~/components/alarmAppearance';
import { ALARM_KINDS, type AlarmKind } from '~/domain/alarm';
import {
  INSTRUMENT_BY_KIND,
  type Instrument,
} from '~/domain/melodies/melodies';
import { HANGING_CHIME } from '~/features/room/instruments/chimeArtwork';
import { MARIMBA_FRAME } from '~/features/room/instruments/marimbaArtwork';
import { PIANO } from '~/features/room/instruments/pianoArtwork';
import type { SceneLayout } from '~/features/room/roomLayout';
import { MIN_TOUCH_SIZE, radius } from '~/theme';

function getTargetStyle(
  instrument: Instrument,
  { piano, marimba, scale, viewport }: SceneLayout,
): ViewStyle {
  const { origin, bounds } = {
    piano: { origin: piano, bounds: PIANO.bounds },
    marimba: { origin: marimba, bounds: MARIMBA_FRAME.bounds },
    chime: { origin: piano, bounds: HANGING_CHIME.bounds },
  }[instrument];
  const width = Math.max(MIN_TOUCH_SIZE, bounds.width * scale);
  const height = Math.max(MIN_TOUCH_SIZE, bounds.height * scale);
  const centerX = origin.x + bounds.x + bounds.width / 2 - viewport.x;
  const centerY = origin.y + bounds.y + bounds.height / 2 - viewport.y;
  return {
    left: centerX * scale - width / 2,
    top: centerY * scale - height / 2,
    width,
    height,
  };
}

type Props = { layout: SceneLayout; onPress: (kind: AlarmKind) => void };

export function InstrumentButtons({ layout, onPress }: Props): ReactElement[] {
  return ALARM_KINDS.map((kind) => (
    <Pressable
      key={kind}
      role="button"
      aria-label={`Play the ${KIND_APPEARANCE[kind].instrument.toLowerCase()}`}
      android_disableSound
      onPress={() => onPress(kind)}
      style={({ pressed }) => [
        styles.button,
        getTargetStyle(INSTRUMENT_BY_KIND[kind], layout),
        pressed && styles.pressed,
      ]}
    />
  ));
}

const styles = StyleSheet.create({
  button: { position: 'absolute', borderRadius: radius.card },
  pressed: { backgroundColor: 'rgba(255, 246, 214, 0.2)' },
});
