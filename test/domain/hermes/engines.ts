import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { transformSync } from '@babel/core';

const BINARIES = {
  'linux x64': 'linux64-bin/hermes',
  'darwin x64': 'osx-bin/hermes',
  'darwin arm64': 'osx-bin/hermes',
  'win32 x64': 'win64-bin/hermes.exe',
};

export const hermesBinary = BINARIES[`${process.platform} ${process.arch}`];

const STAND_INS = readFileSync(require.resolve('./standIns'), 'utf8');

function answersFrom(engine: string, args: string[], input: string) {
  return JSON.parse(execFileSync(engine, args, { input, maxBuffer: Infinity, timeout: 120_000 }));
}

export function runInNode(script: string) {
  return answersFrom(process.execPath, [], `const print = console.log; ${script}`);
}

/** Through Babel first, as Metro does it for a release. */
export function runInHermes(script: string) {
  const caller = { name: 'metro', bundler: 'metro', platform: 'android', engine: 'hermes' };
  const presets = [['babel-preset-expo', { enableBabelRuntime: false }]];
  const { code } = transformSync(script, {
    filename: 'probes.js',
    presets,
    caller,
    compact: false,
  });
  const hermes = require.resolve(`hermes-engine-cli/${hermesBinary}`);
  return answersFrom(hermes, ['-w', '-O0', '-'], STAND_INS + code);
}
