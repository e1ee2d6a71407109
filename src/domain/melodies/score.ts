export type Note = {
  startSeconds: number;
  durationSeconds: number;
  midiNumber: number;
  isDownbeat: boolean;
};

export type Melody = {
  durationSeconds: number;
  /** The monophonic part that the character plays. */
  lead: Note[];
  accompaniment: Note[];
};

export type Score = {
  beatsPerMinute: number;
  beatsPerBar: number;
  /** Includes the decay after the last bar. */
  durationSeconds: number;
  /** Each part is a list of `pitch:beats` tokens. `:1` is optional, and `+` joins a chord. */
  bars: [lead: string, accompaniment: string][];
};

const PITCH_CLASSES = 'C C# D D# E F F# G G# A A# B'.split(' ');

export function parsePitch(pitch: string): number {
  const semitone = PITCH_CLASSES.indexOf(pitch.slice(0, -1));
  const octave = Number(pitch.slice(-1));
  if (semitone === -1 || Number.isNaN(octave)) {
    throw new Error(`pitch must be a name such as C4 or F#5, got ${pitch}`);
  }
  return 12 * (octave + 1) + semitone;
}

function parseBar(score: Score, barIndex: number, notation: string): Note[] {
  const beatSeconds = 60 / score.beatsPerMinute;
  const notes: Note[] = [];
  let beat = 0;
  for (const token of notation.split(' ')) {
    const [chord = '', beatCount = '1'] = token.split(':');
    for (const pitch of chord.split('+')) {
      notes.push({
        startSeconds: (barIndex * score.beatsPerBar + beat) * beatSeconds,
        durationSeconds: Number(beatCount) * beatSeconds,
        midiNumber: parsePitch(pitch),
        isDownbeat: beat === 0,
      });
    }
    beat += Number(beatCount);
  }
  if (beat !== score.beatsPerBar) {
    throw new Error(
      `bar "${notation}" must have ${score.beatsPerBar} beats, got ${beat}`,
    );
  }
  return notes;
}

/** Accompaniment notes last until the end of their bar, as with a sustain pedal. */
export function parseScore(score: Score): Melody {
  const barSeconds = (60 * score.beatsPerBar) / score.beatsPerMinute;
  return {
    durationSeconds: score.durationSeconds,
    lead: score.bars.flatMap(([lead], barIndex) =>
      parseBar(score, barIndex, lead),
    ),
    accompaniment: score.bars.flatMap(([, accompaniment], barIndex) =>
      parseBar(score, barIndex, accompaniment).map((note) => ({
        ...note,
        durationSeconds: (barIndex + 1) * barSeconds - note.startSeconds,
      })),
    ),
  };
}
