import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';

import { createTemporaryDirectory, runExpo } from './checkSupport';

const MAX_BUNDLE_BYTES = 4_300_000;
const DEV_ONLY_SOURCE_PATTERN = /^\/(dev|tests)\/|\/react-native-web\//;

const outputDirectory = createTemporaryDirectory();

function getBundlePath(platform: string): string {
  const metadataPath = path.join(outputDirectory, 'metadata.json');
  const { fileMetadata } = JSON.parse(readFileSync(metadataPath, 'utf8'));
  return path.join(outputDirectory, fileMetadata[platform].bundle);
}

function readSources(platform: string): string[] {
  return JSON.parse(readFileSync(`${getBundlePath(platform)}.map`, 'utf8'))
    .sources;
}

before(() => {
  runExpo('cli', ['export', '--source-maps', '--output-dir', outputDirectory]);
});

for (const platform of ['ios', 'android']) {
  describe(`${platform} production bundle`, () => {
    it('contains the system alarm module', () => {
      assert.ok(
        readSources(platform).includes('/modules/system-alarm/index.ts'),
      );
    });

    it('contains nothing from dev/, tests/ or react-native-web', () => {
      assert.deepEqual(
        readSources(platform).filter((source) =>
          DEV_ONLY_SOURCE_PATTERN.test(source),
        ),
        [],
      );
    });

    it(`has at most ${MAX_BUNDLE_BYTES} bytes of Hermes bytecode`, (context) => {
      const { size } = statSync(getBundlePath(platform));
      context.diagnostic(`${size} bytes`);
      assert.ok(size <= MAX_BUNDLE_BYTES, `the bundle has ${size} bytes`);
    });
  });
}
