import {
  createEllipsePath,
  createRectPath,
  transformShapes,
  type Artwork,
  type Bounds,
  type Shape,
} from '~/features/room/drawing/artwork';
import { applyTint, type Lighting } from '~/features/room/lighting';
import type { SceneLayout } from '~/features/room/roomLayout';

const TRIM = '#FBF3E3';
const VANISHING_POINT_HEIGHT = 183;

const RUG: Shape[] = [
  { d: createEllipsePath(0, 0, 104, 27), fill: '#B85C46' },
  { d: createEllipsePath(0, -2, 104, 27), fill: '#D9765B' },
  {
    d: createEllipsePath(0, -2, 89, 21),
    stroke: '#FBE9D0',
    strokeWidth: 1.8,
    strokeDasharray: '5 6',
  },
  { d: createEllipsePath(0, -2, 70, 15), fill: '#E8977A' },
];

/** Two shafts of light, one for each column of panes, from the sill to the bottom edge. */
function createBeamPath({ viewport, window: sill }: SceneLayout): string {
  const length = viewport.y + viewport.height - sill.y;
  return [-48, 3]
    .map((offset) => {
      const getEndX = (startX: number): number =>
        sill.x + 1.9 * startX - 0.6 * length;
      return `M${sill.x + offset} ${sill.y}h45L${getEndX(offset + 45)} ${sill.y + length}H${getEndX(offset)}Z`;
    })
    .join('');
}

function createStripesPath(
  area: Bounds,
  spacing: number,
  stripeWidth: number,
): string {
  const firstIndex = Math.floor(area.x / spacing);
  return Array.from(
    { length: Math.ceil(area.width / spacing) + 1 },
    (_, index) =>
      createRectPath(
        (firstIndex + index) * spacing + 9,
        area.y,
        stripeWidth,
        area.height,
      ),
  ).join('');
}

function createFloorboardsPath(floor: Bounds): string {
  const centerX = floor.x + floor.width / 2;
  const sideCount = Math.ceil(floor.width / 72);
  return Array.from({ length: 2 * sideCount + 1 }, (_, index) => {
    const offset = (index - sideCount) * 36;
    return `M${centerX + offset} 0l${(offset * floor.height) / VANISHING_POINT_HEIGHT} ${floor.height}`;
  }).join('');
}

/** The wall, floor and rug, generated to cover any `viewport`. */
export function createBackdropArtwork(
  layout: SceneLayout,
  lighting: Lighting,
): Artwork {
  const { viewport, wainscotHeight, character } = layout;
  const { x, y, width, height } = viewport;
  const wainscot = { x, y: -wainscotHeight, width, height: wainscotHeight };
  const floor = { x, y: 0, width, height: Math.max(0, y + height) };

  const daylightShapes = [
    {
      d: createRectPath(x, wainscot.y, width, wainscotHeight),
      fill: '#7FA99B',
    },
    {
      d:
        createStripesPath(wainscot, 24, 2) +
        createRectPath(x, wainscot.y, width, 8),
      fill: '#6E998B',
    },
    { d: createRectPath(x, wainscot.y, width, 6), fill: TRIM },
    { d: createRectPath(x, 0, width, floor.height), fill: '#D9A873' },
    { d: createFloorboardsPath(floor), stroke: '#C8945E', strokeWidth: 1.5 },
    { d: createRectPath(x, 0, width, 5), fill: '#5A3214', opacity: 0.12 },
    { d: createRectPath(x, -8, width, 9), fill: TRIM },
    ...transformShapes(
      `translate(${character.x} ${character.y}) scale(${character.scale})`,
      RUG,
    ),
  ];

  return {
    bounds: viewport,
    shapes: [
      { d: createRectPath(x, y, width, -y), fill: lighting.wall },
      {
        d: createStripesPath({ ...viewport, height: -y }, 36, 18),
        fill: lighting.wallStripe,
      },
      ...applyTint(
        { bounds: viewport, shapes: daylightShapes },
        lighting.ambientTint,
      ).shapes,
      {
        d: createBeamPath(layout),
        ...lighting.beam,
      },
    ],
  };
}
