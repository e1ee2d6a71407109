import { toWallTime } from '~/domain/zonedTime';
import { getLighting, type Lighting } from '~/features/room/lighting';
import { useNow } from '~/hooks/useNow';

export function useLighting(): Lighting {
  return getLighting(toWallTime(useNow()).hour);
}
