import type { ReactElement } from 'react';

import type { Alarm } from '~/domain/alarm';
import type { Placement } from '~/features/room/drawing/artwork';
import { Drawing } from '~/features/room/drawing/Drawing';
import { Group } from '~/features/room/drawing/Group';
import { applyTint, type Lighting } from '~/features/room/lighting';
import { ShelfAlarm } from '~/features/room/shelf/ShelfAlarm';
import {
  SHELF_BOARD,
  SHELF_ORNAMENTS,
} from '~/features/room/shelf/shelfArtwork';
import { ShelfSlot, SLOT_WIDTH } from '~/features/room/shelf/ShelfSlot';

const SLOT_COUNT = 3;

type Props = {
  alarms: Alarm[];
  newAlarmIds: string[];
  placement: Placement;
  lighting: Lighting;
  onAlarmPress: (alarmId: string) => void;
};

export function Shelf({
  alarms,
  newAlarmIds,
  placement,
  lighting,
  onAlarmPress,
}: Props): ReactElement {
  return (
    <Group {...placement}>
      {alarms.length < SLOT_COUNT && (
        <Drawing
          artwork={applyTint(SHELF_ORNAMENTS, lighting.instrumentTint)}
        />
      )}
      <Drawing artwork={applyTint(SHELF_BOARD, lighting.instrumentTint)} />
      {alarms.map((alarm, index) => (
        <ShelfSlot
          key={alarm.id}
          x={(index - (alarms.length - 1) / 2) * SLOT_WIDTH}
          isNew={newAlarmIds.includes(alarm.id)}
        >
          <ShelfAlarm
            alarm={alarm}
            captionColor={lighting.onWall}
            onPress={() => onAlarmPress(alarm.id)}
          />
        </ShelfSlot>
      ))}
    </Group>
  );
}
