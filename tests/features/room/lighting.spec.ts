import { applyTint, getLighting } from '~/features/room/lighting';

it.each([
  [0, 'night'],
  [4, 'night'],
  [5, 'dawn'],
  [7, 'dawn'],
  [8, 'day'],
  [17, 'day'],
  [18, 'dusk'],
  [20, 'dusk'],
  [21, 'night'],
])('lights hour %i as %s', (hour, expected) => {
  expect(getLighting(hour).period).toBe(expected);
});

it('multiplies fills and strokes by the tint', () => {
  const artwork = {
    bounds: { x: 0, y: 0, width: 1, height: 1 },
    shapes: [
      { d: '', fill: '#FF8000' },
      { d: '', stroke: '#FFFFFF' },
    ],
  };

  expect(applyTint(artwork, '#808080').shapes).toEqual([
    { d: '', fill: '#804000' },
    { d: '', stroke: '#808080' },
  ]);
});
