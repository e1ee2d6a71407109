import { useMemo, useState, type ReactElement } from 'react';

import type { AlarmKind } from '~/domain/alarm';
import { ALARM_MELODIES, INSTRUMENT_BY_KIND } from '~/domain/melodies/melodies';
import type { Size } from '~/features/room/drawing/artwork';
import { createTimeline } from '~/features/room/instruments/playback';
import { getCloseUpLayout } from '~/features/room/roomLayout';
import { Scene } from '~/features/room/Scene';
import { useLighting } from '~/features/room/useLighting';
import { useRuntime } from '~/hooks/useRuntime';

type Props = { kind: AlarmKind; ringingSince: number; size: Size };

export function RingingScene({
  kind,
  ringingSince,
  size,
}: Props): ReactElement {
  const { clock } = useRuntime().services;
  const lighting = useLighting();
  const instrument = INSTRUMENT_BY_KIND[kind];
  const layout = useMemo(
    () => getCloseUpLayout(size, instrument),
    [size, instrument],
  );
  // Worklets cannot call the injected clock, so the timeline is relative to Date.now().
  const [clockOffsetMs] = useState(() => Date.now() - clock.getNow().instant);
  const timeline = useMemo(
    () =>
      createTimeline(
        instrument,
        ALARM_MELODIES[instrument],
        (ringingSince + clockOffsetMs) / 1000,
      ),
    [clockOffsetMs, instrument, ringingSince],
  );

  return (
    <Scene
      layout={layout}
      lighting={lighting}
      pose="idle"
      timeline={timeline}
    />
  );
}
