import type { ReactElement } from 'react';

import { RoomContent, type RoomProps } from '~/features/room/RoomContent';
import { RoomFrame } from '~/features/room/RoomFrame';

export function Room(props: RoomProps): ReactElement {
  return (
    <RoomFrame testID="room">
      {(size) => <RoomContent {...props} size={size} />}
    </RoomFrame>
  );
}
