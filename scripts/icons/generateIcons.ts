import path from 'node:path';
import sharp from 'sharp';

import type { Shape } from '~/features/room/drawing/artwork';

import { CHARACTER_MASK, COLOR_CHARACTER } from './iconArtwork';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/icons');
const CHARACTER_CENTER = { x: 3, y: -51 };

type Icon = {
  name: string;
  pixelSize: number;
  /** The width of the visible area, in artwork units. */
  viewSize: number;
  content: string;
  isOpaque?: boolean;
};

function renderShapes(shapes: Shape[]): string {
  return shapes
    .map(
      ({
        d,
        fill = 'none',
        stroke = 'none',
        strokeWidth = 1,
        opacity = 1,
        transform = '',
      }) =>
        `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"
          stroke-linecap="round" stroke-linejoin="round" opacity="${opacity}" transform="${transform}"/>`,
    )
    .join('');
}

const BACKGROUND = `<rect x="-200" y="-250" width="400" height="400" fill="#1F6A5E"/>`;
const SUNRISE = `<circle cx="2" cy="-51" r="92" fill="#27786A"/>
  <circle cx="2" cy="-51" r="70" fill="#FFD25E"/>
  <ellipse cx="2" cy="62" rx="150" ry="66" fill="#17544A"/>`;
const CHARACTER = renderShapes(COLOR_CHARACTER);
const SILHOUETTE = `<mask id="character">${renderShapes(CHARACTER_MASK)}</mask>
  <rect x="-200" y="-250" width="400" height="400" fill="white" mask="url(#character)"/>`;

// Android may crop an adaptive icon to a circle of 61% of its width.
const ICONS: Icon[] = [
  {
    name: 'icon',
    pixelSize: 1024,
    viewSize: 172,
    content: BACKGROUND + SUNRISE + CHARACTER,
    isOpaque: true,
  },
  {
    name: 'adaptive-foreground',
    pixelSize: 1024,
    viewSize: 290,
    content: SUNRISE + CHARACTER,
  },
  {
    name: 'adaptive-monochrome',
    pixelSize: 1024,
    viewSize: 260,
    content: SILHOUETTE,
  },
  { name: 'notification', pixelSize: 96, viewSize: 136, content: SILHOUETTE },
  { name: 'splash', pixelSize: 1024, viewSize: 200, content: CHARACTER },
];

async function writeIcon({
  name,
  pixelSize,
  viewSize,
  content,
  isOpaque,
}: Icon): Promise<void> {
  const left = CHARACTER_CENTER.x - viewSize / 2;
  const top = CHARACTER_CENTER.y - viewSize / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}"
    viewBox="${left} ${top} ${viewSize} ${viewSize}">${content}</svg>`;
  const image = sharp(Buffer.from(svg));
  // App Store Connect rejects an app icon with an alpha channel.
  await (isOpaque ? image.removeAlpha() : image).toFile(
    path.join(OUTPUT_DIRECTORY, `${name}.png`),
  );
  console.log(`Wrote ${name}.png`);
}

void Promise.all(ICONS.map(writeIcon));
