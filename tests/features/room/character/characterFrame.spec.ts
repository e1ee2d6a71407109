import {
  blendFrames,
  NEUTRAL_FRAME,
} from '~/features/room/character/characterFrame';

it('hops between two positions', () => {
  const frame = blendFrames(NEUTRAL_FRAME, { ...NEUTRAL_FRAME, x: 100 }, 0.5);

  expect(frame.x).toBe(50);
  expect(frame.hopHeight).toBeGreaterThan(0);
});

it('stays on the ground when only the pose changes', () => {
  const frame = blendFrames(
    NEUTRAL_FRAME,
    { ...NEUTRAL_FRAME, bodyAngle: 10 },
    0.5,
  );

  expect(frame).toMatchObject({ bodyAngle: 5, hopHeight: 0 });
});
