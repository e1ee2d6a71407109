import { MARIMBA_FRAME } from '~/features/room/instruments/marimbaArtwork';
import { PIANO } from '~/features/room/instruments/pianoArtwork';
import { HANGING_CHIME } from '~/features/room/instruments/chimeArtwork';
import { getCloseUpLayout, getRoomLayout } from '~/features/room/roomLayout';
import { WINDOW_FRAME } from '~/features/room/scenery/windowArtwork';

const SIZES = [
  { width: 288, height: 200 },
  { width: 288, height: 300 },
  { width: 358, height: 380 },
  { width: 358, height: 520 },
  { width: 398, height: 680 },
];

function expectInsideViewport({ viewport }, origin, { bounds }) {
  const left = origin.x + bounds.x - viewport.x;
  const top = origin.y + bounds.y - viewport.y;
  expect(Math.min(left, top)).toBeGreaterThanOrEqual(0);
  expect(left + bounds.width).toBeLessThanOrEqual(viewport.width);
  expect(top + bounds.height).toBeLessThanOrEqual(viewport.height);
}

describe.each(SIZES)('at $width×$height', (size) => {
  const { scene, shelf } = getRoomLayout(size);

  it('fills the frame at one scale for both axes', () => {
    expect(scene.viewport.width * scene.scale).toBeCloseTo(size.width);
    expect(scene.viewport.height * scene.scale).toBeCloseTo(size.height);
  });

  it('keeps the shelf at 80% or more of its design size', () => {
    expect(shelf.scale).toBeGreaterThanOrEqual(0.8);
  });

  it('keeps the window below the shelf captions', () => {
    const windowTop =
      (scene.window.y + WINDOW_FRAME.bounds.y - scene.viewport.y) * scene.scale;

    expect(windowTop).toBeGreaterThan(shelf.y + 32 * shelf.scale);
  });

  it('crops neither the piano nor the marimba', () => {
    expectInsideViewport(scene, scene.piano, PIANO);
    expectInsideViewport(scene, scene.marimba, MARIMBA_FRAME);
  });

  it.each([
    ['piano', 'piano', PIANO],
    ['marimba', 'marimba', MARIMBA_FRAME],
    ['chime', 'piano', HANGING_CHIME],
  ])(
    'shows the whole %s in its close-up',
    (instrument, originName, artwork) => {
      const closeUp = getCloseUpLayout(size, instrument);

      expectInsideViewport(closeUp, closeUp[originName], artwork);
    },
  );
});
