import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_ROOT = path.join(__dirname, '..');
const MODULE_DIRECTORY = path.join(PROJECT_ROOT, 'modules/motion-activity');
const KOTLIN_DIRECTORY = 'android/src/main/java/kr/gilmoa/motionactivity';

function readSource(relativePath) {
  return readFileSync(path.join(MODULE_DIRECTORY, relativePath), 'utf8');
}

function listSources(extension) {
  return readdirSync(MODULE_DIRECTORY, { recursive: true }).filter((relativePath) =>
    relativePath.endsWith(extension),
  );
}

// A separate process, because web-tree-sitter needs dynamic import, which Jest's sandbox lacks.
function hasSyntaxError(language, source) {
  const scriptPath = path.join(__dirname, 'checkSyntax.mjs');
  return JSON.parse(execFileSync(process.execPath, [scriptPath, language], { input: source }));
}

function resolveAutolinkedModule(platform) {
  const cliPath = require.resolve('expo/bin/autolinking');
  const output = execFileSync(
    process.execPath,
    [cliPath, 'resolve', '--platform', platform, '--json'],
    { cwd: PROJECT_ROOT },
  );
  return JSON.parse(output).modules.find((module) => module.packageName === 'motion-activity');
}

function getFunctionNames(source) {
  return [...source.matchAll(/AsyncFunction(?:<\w+>)?\("(\w+)"\)/g)].map((match) => match[1]);
}

describe('syntax', () => {
  it.each([
    ...listSources('.kt').map((relativePath) => [relativePath, 'kotlin']),
    ...listSources('.swift').map((relativePath) => [relativePath, 'swift']),
  ])('parses %s', (relativePath, language) => {
    expect(hasSyntaxError(language, readSource(relativePath))).toBe(false);
  });

  it.each([
    ['kotlin', 'class Broken { fun run( {'],
    ['swift', 'class Broken { func run( {'],
  ])('detects a syntax error in %s', (language, source) => {
    expect(hasSyntaxError(language, source)).toBe(true);
  });
});

describe('autolinking', () => {
  it('resolves the Kotlin module', () => {
    const { projects } = resolveAutolinkedModule('android');

    expect(projects[0].modules).toMatchObject([
      { classifier: 'kr.gilmoa.motionactivity.MotionActivityModule' },
    ]);
  });

  it('resolves the Swift module', () => {
    expect(resolveAutolinkedModule('apple')).toMatchObject({
      pods: [{ podName: 'MotionActivity' }],
      modules: [{ class: 'MotionActivityModule' }],
    });
  });
});

describe('functions that index.ts declares', () => {
  it('are defined in Kotlin', () => {
    expect(getFunctionNames(readSource(`${KOTLIN_DIRECTORY}/MotionActivityModule.kt`))).toEqual([
      'startUpdatesAsync',
      'stopUpdatesAsync',
      'hasForegroundServiceAsync',
    ]);
  });

  it('are defined in Swift, except the Android-only one', () => {
    expect(getFunctionNames(readSource('ios/MotionActivityModule.swift'))).toEqual([
      'startUpdatesAsync',
      'stopUpdatesAsync',
    ]);
  });
});
