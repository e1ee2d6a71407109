import { toWallTime } from '~/domain/zonedTime';
import { getLighting, type Lighting } from '~/features/room/lighting';
import { useCurrentTime } from '~/hooks/useCurrentTime';

export function useLighting(): Lighting {
  return getLighting(toWallTime(useCurrentTime()).hour);
}
