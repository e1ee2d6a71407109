import { use, useMemo, type PropsWithChildren, type ReactElement } from 'react';

import type { Placement } from '~/features/room/drawing/artwork';
import { CoordinateSystemContext } from '~/features/room/drawing/coordinateSystem';

/** Offsets and scales its children through layout, so they rasterize at their final size. */
export function Group({
  x = 0,
  y = 0,
  scale = 1,
  children,
}: PropsWithChildren<Partial<Placement>>): ReactElement {
  const parent = use(CoordinateSystemContext);
  const placement = useMemo(
    () => ({
      x: parent.x + x * parent.scale,
      y: parent.y + y * parent.scale,
      scale: parent.scale * scale,
    }),
    [parent, x, y, scale],
  );
  return (
    <CoordinateSystemContext value={placement}>
      {children}
    </CoordinateSystemContext>
  );
}
