import { useId, type ReactElement } from 'react';
import { Defs, RadialGradient, Stop } from 'react-native-svg';

import { createEllipsePath } from '~/features/room/drawing/artwork';
import { Drawing } from '~/features/room/drawing/Drawing';

const BOUNDS = { x: -115, y: -157, width: 230, height: 230 };
const GLOW_PATH = createEllipsePath(0, -42, 115);

export function LampGlow(): ReactElement {
  const gradientId = useId();
  return (
    <Drawing
      artwork={{
        bounds: BOUNDS,
        shapes: [{ d: GLOW_PATH, fill: `url(#${gradientId})` }],
      }}
    >
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor="#FFD58A" stopOpacity={0.62} />
          <Stop offset={0.4} stopColor="#FFC470" stopOpacity={0.22} />
          <Stop offset={0.7} stopColor="#FFC470" stopOpacity={0.06} />
          <Stop offset={1} stopColor="#FFC470" stopOpacity={0} />
        </RadialGradient>
      </Defs>
    </Drawing>
  );
}
