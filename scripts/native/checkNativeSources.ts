import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';

import vectors from '../../test-vectors/next-ring.json';
import { createTemporaryDirectory, PROJECT_ROOT } from './checkSupport';

const KOTLIN_PACKAGE = 'com.bellwren.systemalarm.domain';

function findFiles(pattern: string): string[] {
  const filePaths = globSync(pattern, { cwd: PROJECT_ROOT });
  assert.notEqual(filePaths.length, 0, `no file matches ${pattern}`);
  return filePaths.map((filePath) => path.join(PROJECT_ROOT, filePath));
}

/** The parser represents a missing token as an empty leaf. */
function findSyntaxErrorLines(node: SgNode): number[] {
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && !node.text());
  return isError
    ? [node.range().start.line + 1]
    : node.children().flatMap(findSyntaxErrorLines);
}

describe('Swift syntax', () => {
  registerDynamicLanguage({ swift });

  it('detects an unclosed block', () => {
    const root = parse('swift', 'func run() { if true { }').root();
    assert.deepEqual(findSyntaxErrorLines(root), [1]);
  });

  for (const filePath of findFiles('modules/*/ios/*.swift')) {
    it(path.relative(PROJECT_ROOT, filePath), () => {
      const root = parse('swift', readFileSync(filePath, 'utf8')).root();
      assert.deepEqual(findSyntaxErrorLines(root), []);
    });
  }
});

it('Kotlin passes ktlint', () => {
  const filePaths = findFiles('modules/*/android/src/**/*.kt');
  execFileSync('ktlint', filePaths, { stdio: 'inherit' });
});

describe('Kotlin without Android imports', () => {
  const jarPath = path.join(createTemporaryDirectory(), 'domain.jar');

  function runMain(className: string, mainArguments: string[] = []): string[] {
    const javaArguments = [
      '-cp',
      jarPath,
      `${KOTLIN_PACKAGE}.${className}`,
      ...mainArguments,
    ];
    return execFileSync('java', javaArguments, { encoding: 'utf8' })
      .trim()
      .split('\n');
  }

  before(() => {
    const filePaths = findFiles(
      'modules/system-alarm/android/src/**/domain/*.kt',
    );
    execFileSync(
      'kotlinc',
      [...filePaths, '-Werror', '-include-runtime', '-d', jarPath],
      { stdio: 'inherit' },
    );
  });

  it(`agrees with the ${vectors.length} next-ring test vectors`, () => {
    const ringTimes = runMain(
      'NextRingRunnerKt',
      vectors.map(({ timeZone, now, hour, minute, date, repeatDays }) =>
        [timeZone, now, hour, minute, date, repeatDays.join('')].join(','),
      ),
    );
    vectors.forEach(({ name, expected }, index) => {
      const expectedRingTime = expected === null ? null : Date.parse(expected);
      assert.equal(ringTimes[index], String(expectedRingTime), name);
    });
  });

  it('passes the alarm transition tests', (context) => {
    for (const testName of runMain('AlarmTransitionTestKt')) {
      context.diagnostic(testName);
    }
  });
});
