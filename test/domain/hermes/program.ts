import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseSync, traverse } from '@babel/core';
import { buildSync } from 'esbuild';

const SIGNATURE = /^export function (\w+)\((.*?)\): /gm;
const UNICODE_FLAG = /\/[gimsy]*u[gimsy]*\b/;

function sourcesIn(folder: string) {
  return readdirSync(folder, { recursive: true })
    .filter((name) => /\.tsx?$/.test(name))
    .map((name) => path.join(folder, name).replaceAll(path.sep, '/'))
    .map((file) => ({ file, source: readFileSync(file, 'utf8') }));
}

/** Babel rewrites each expression that has the flag `u`. */
function unicodePatternsIn({ source }) {
  if (!UNICODE_FLAG.test(source)) return [];
  const patterns = [];
  const options = { configFile: false, parserOpts: { plugins: ['typescript', 'jsx'] } };
  traverse(parseSync(source, options), {
    RegExpLiteral({ node }) {
      if (node.flags.includes('u')) patterns.push(node.extra.raw);
    },
  });
  return patterns;
}

function exportsOf({ file, source }) {
  const signatures = [...source.matchAll(SIGNATURE)].map(([, name, list]) => [
    name,
    list.split(', ').filter((parameter) => !/^\w+ = /.test(parameter)),
  ]);
  return `...Object.entries(require('./${file}')).map(([name, value]) => ({
    name: '${file} ' + name,
    value,
    parameters: new Map(${JSON.stringify(signatures)}).get(name),
  }))`;
}

/** One script with all of `domain/` and its libraries, which prints the probes' answers as JSON. */
export function bundleProbes(): string {
  const patterns = ['app', 'components', 'hooks', 'lib', 'domain']
    .flatMap(sourcesIn)
    .flatMap(unicodePatternsIn)
    .map((pattern) => `[${JSON.stringify(pattern)}]: ${pattern}`);
  const contents = `
    import 'intl-pluralrules';
    import { URL } from 'expo/src/winter/url';
    import { asJson, probe } from './test/domain/hermes/probes';
    globalThis.URL ??= URL;
    print(asJson(probe([${sourcesIn('domain').map(exportsOf)}], { ${patterns} })));`;
  const stdin = { contents, resolveDir: process.cwd() };
  return buildSync({ stdin, bundle: true, write: false }).outputFiles[0].text;
}
