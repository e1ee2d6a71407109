import { useMemo, type ReactElement } from 'react';

import type { Alarm } from '~/domain/alarm';
import { useRingingAlarm } from '~/features/ringing/useRingingAlarm';
import type { CharacterPose } from '~/features/room/character/poses';
import type { Size } from '~/features/room/drawing/artwork';
import { EmptyHint } from '~/features/room/EmptyHint';
import { InstrumentButtons } from '~/features/room/instruments/InstrumentButtons';
import { usePreview } from '~/features/room/instruments/usePreview';
import { getRoomLayout } from '~/features/room/roomLayout';
import { Scene } from '~/features/room/Scene';
import { Shelf } from '~/features/room/shelf/Shelf';
import { useNewAlarmIds } from '~/features/room/shelf/useNewAlarmIds';
import { useLighting } from '~/features/room/useLighting';

export type RoomProps = {
  /** Up to three upcoming alarms, in ring order. */
  alarms: Alarm[];
  hasFailures: boolean;
  isListening: boolean;
  onAlarmPress: (alarmId: string) => void;
};

export function RoomContent({
  alarms,
  hasFailures,
  isListening,
  onAlarmPress,
  size,
}: RoomProps & { size: Size }): ReactElement {
  const { scene, shelf } = useMemo(() => getRoomLayout(size), [size]);
  const lighting = useLighting();
  const newAlarmIds = useNewAlarmIds(alarms);
  const { timeline, playPreview } = usePreview();
  // The Ringing overlay covers the room without taking the navigation focus.
  const isCovered = useRingingAlarm() !== null;

  function getPose(): CharacterPose {
    if (isListening) return 'listening';
    if (newAlarmIds.length > 0) return 'lookingUp';
    if (hasFailures) return 'concerned';
    if (alarms.length === 0) return 'waving';
    return lighting.period === 'night' ? 'sleeping' : 'idle';
  }

  return (
    <>
      <Scene
        layout={scene}
        lighting={lighting}
        pose={getPose()}
        timeline={timeline}
        isPaused={isCovered}
      />
      <Shelf
        alarms={alarms}
        newAlarmIds={newAlarmIds}
        placement={shelf}
        lighting={lighting}
        onAlarmPress={onAlarmPress}
      />
      <InstrumentButtons layout={scene} onPress={playPreview} />
      {alarms.length === 0 && !hasFailures && !timeline && (
        <EmptyHint layout={scene} />
      )}
    </>
  );
}
