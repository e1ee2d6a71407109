import { parsePitch, parseScore } from '~/domain/melodies/score';

function buildScore(...bars) {
  return { beatsPerMinute: 120, beatsPerBar: 2, durationSeconds: 3, bars };
}

describe('parsePitch', () => {
  it.each([
    ['A4', 69],
    ['C4', 60],
    ['F#6', 90],
  ])('converts %s to MIDI number %i', (pitch, expected) => {
    expect(parsePitch(pitch)).toBe(expected);
  });

  it.each(['H4', 'C', 'C#'])('rejects %s', (pitch) => {
    expect(() => parsePitch(pitch)).toThrow(`got ${pitch}`);
  });
});

describe('parseScore', () => {
  it('converts beats to seconds across bars', () => {
    const { lead } = parseScore(
      buildScore(['C4:.5 D4:1.5', 'C3:2'], ['E4 F4', 'C3:2']),
    );

    expect(lead.map((note) => note.startSeconds)).toEqual([0, 0.25, 1, 1.5]);
  });

  it('starts the notes of a chord together', () => {
    const { accompaniment } = parseScore(buildScore(['C4:2', 'C3+G3:2']));

    expect(accompaniment).toMatchObject([
      { midiNumber: 48, startSeconds: 0 },
      { midiNumber: 55, startSeconds: 0 },
    ]);
  });

  it('sustains accompaniment notes until the end of the bar', () => {
    const { accompaniment } = parseScore(buildScore(['C4:2', 'C3 G3']));

    expect(accompaniment.map((note) => note.durationSeconds)).toEqual([1, 0.5]);
  });

  it('rejects a bar whose beats do not add up to beatsPerBar', () => {
    expect(() => parseScore(buildScore(['C4', 'C3:2']))).toThrow(
      'bar "C4" must have 2 beats, got 1',
    );
  });
});
