import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { WaveFile } from 'wavefile';

import {
  ALARM_MELODIES,
  INSTRUMENTS,
  PREVIEW_MELODIES,
} from '~/domain/melodies/melodies';

import { SAMPLE_RATE } from './effects';
import { synthesizeMelody } from './synthesizeMelody';
import { TIMBRES } from './timbres';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/sounds');
const ALARM_CRESCENDO_DECIBELS = 11;
const MAX_INT16 = 32_767;

function writeSound(fileName: string, samples: Float64Array): void {
  const file = new WaveFile();
  file.fromScratch(
    1,
    SAMPLE_RATE,
    '16',
    Int16Array.from(samples, (sample) => Math.round(sample * MAX_INT16)),
  );
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), file.toBuffer());
  console.log(`Wrote ${fileName}`);
}

for (const instrument of INSTRUMENTS) {
  const timbre = TIMBRES[instrument];
  writeSound(
    `${instrument}.wav`,
    synthesizeMelody(
      ALARM_MELODIES[instrument],
      timbre,
      ALARM_CRESCENDO_DECIBELS,
    ),
  );
  writeSound(
    `${instrument}_preview.wav`,
    synthesizeMelody(PREVIEW_MELODIES[instrument], timbre, 0),
  );
}
