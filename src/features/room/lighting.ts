import type { Artwork } from '~/features/room/drawing/artwork';

export type LightingPeriod = 'dawn' | 'day' | 'dusk' | 'night';

export type Lighting = {
  period: LightingPeriod;
  /** Multiplies the daylight colors of the floor and the decoration. */
  ambientTint: string;
  /** Multiplies the daylight colors of the instruments, which stay brighter. */
  instrumentTint: string;
  wall: string;
  wallStripe: string;
  onWall: string;
  skyTop: string;
  skyBottom: string;
  beam: { fill: string; opacity: number };
  isLampOn: boolean;
};

const LIGHTING: Record<LightingPeriod, Lighting> = {
  dawn: {
    period: 'dawn',
    ambientTint: '#FAEAEA',
    instrumentTint: '#FFF1EE',
    wall: '#F6D5BE',
    wallStripe: '#F1CAB2',
    onWall: '#5A3630',
    skyTop: '#97A6DC',
    skyBottom: '#FFC7A0',
    beam: { fill: '#FFE0C2', opacity: 0.16 },
    isLampOn: false,
  },
  day: {
    period: 'day',
    ambientTint: '#FFFFFF',
    instrumentTint: '#FFFFFF',
    wall: '#F3DFC1',
    wallStripe: '#EDD5B2',
    onWall: '#5A3E2A',
    skyTop: '#86C6E2',
    skyBottom: '#E4F1DC',
    beam: { fill: '#FFF6D6', opacity: 0.18 },
    isLampOn: false,
  },
  dusk: {
    period: 'dusk',
    ambientTint: '#BFA8C0',
    instrumentTint: '#F7E6DA',
    wall: '#75526C',
    wallStripe: '#6D4B66',
    onWall: '#FFF3E6',
    skyTop: '#5F4F9A',
    skyBottom: '#FF9E62',
    beam: { fill: '#FFB070', opacity: 0.12 },
    isLampOn: true,
  },
  night: {
    period: 'night',
    ambientTint: '#888CB8',
    instrumentTint: '#E2D8D4',
    wall: '#353B5C',
    wallStripe: '#303655',
    onWall: '#ECE7F2',
    skyTop: '#10173A',
    skyBottom: '#3D4788',
    beam: { fill: '#BCC8FF', opacity: 0.07 },
    isLampOn: true,
  },
};

export function getLighting(hour: number): Lighting {
  if (hour < 5 || hour >= 21) return LIGHTING.night;
  if (hour < 8) return LIGHTING.dawn;
  return hour < 18 ? LIGHTING.day : LIGHTING.dusk;
}

/** Both colors are `#RRGGBB`. */
function multiplyColors(color: string, tint: string): string {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (hex: string): number =>
      parseInt(hex.slice(offset, offset + 2), 16);
    const product = Math.round((readChannel(color) * readChannel(tint)) / 255);
    return product.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

export function applyTint(artwork: Artwork, tint: string): Artwork {
  return {
    ...artwork,
    shapes: artwork.shapes.map((shape) => ({
      ...shape,
      fill: shape.fill && multiplyColors(shape.fill, tint),
      stroke: shape.stroke && multiplyColors(shape.stroke, tint),
    })),
  };
}
