import { existsSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { exportSite } from './exportSite';
import { runQuietly } from './processes';
import { ROOT } from './sandbox';
import { Problem, runScript } from './script';
import { serverBundle } from './serverBundle';

interface ExportMetadata {
  fileMetadata: Record<'android' | 'ios', { bundle: string; assets: { path: string }[] }>;
}

const NEVER_SHIPPED = /^(dev|test|bench)\//;

const readJson = <T>(file: string): T => JSON.parse(readFileSync(file, 'utf8'));

function megabytes(files: string[]): string {
  const bytes = [...new Set(files)].reduce((sum, file) => sum + statSync(file).size, 0);
  return `${(bytes / 1e6).toFixed(2)} MB`;
}

function requireOnlyShippedCode(bundle: string, entry: string, project = ''): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  // Metro names a source /lib/x.ts, from its project's folder, and esbuild ../../lib/x.ts.
  const files = sources.map((source) =>
    source.startsWith('/')
      ? path.posix.join(project, source.slice(1))
      : path.relative(ROOT, path.join(path.dirname(bundle), source)),
  );
  if (!files.includes(entry)) throw new Problem(`The source map of ${bundle} lacks ${entry}.`);
  const strays = files.filter((file) => NEVER_SHIPPED.test(file));
  if (strays.length > 0) throw new Problem(`${bundle} must not hold ${strays.join(', ')}.`);
}

async function buildServer(): Promise<void> {
  const entry = 'functions/src/index.ts';
  const bundle = path.join(ROOT, 'functions/dist/index.js');
  await build(serverBundle(entry, bundle));
  requireOnlyShippedCode(bundle, entry);
  console.log(`server: ${megabytes([bundle])}`);
}

async function buildApp(): Promise<void> {
  await runQuietly('expo', ['export', '--platform=android', '--platform=ios', '--source-maps']);
  const exported = (file: string) => path.join(ROOT, 'dist', file);
  const { fileMetadata } = readJson<ExportMetadata>(exported('metadata.json'));
  for (const [platform, files] of Object.entries(fileMetadata)) {
    const bundle = exported(files.bundle);
    const assets = files.assets.map((asset) => exported(asset.path));
    requireOnlyShippedCode(bundle, 'index.ts');
    const parts = `${megabytes([bundle])} of bytecode, ${megabytes(assets)} of assets`;
    console.log(`${platform}: ${megabytes([bundle, ...assets])} (${parts})`);
  }
}

async function buildBrowser(): Promise<void> {
  // Expo looks for this file only in web/.
  const settings = path.join(ROOT, '.env.local');
  if (existsSync(settings)) process.loadEnvFile(settings);
  const site = path.join(ROOT, 'dist/web');
  const scripts = await exportSite('web', site, ['--source-maps']);
  for (const script of scripts) {
    requireOnlyShippedCode(script, 'web/index.ts', 'web');
    rmSync(`${script}.map`);
  }
  console.log(`browser: ${megabytes(scripts)} of script, in dist/web`);
}

/** In this order, since the phones' export empties dist/. */
const PARTS = { server: buildServer, app: buildApp, browser: buildBrowser };

runScript(async ([only]) => {
  const chosen = Object.entries(PARTS).filter(([name]) => !only || name === only);
  if (chosen.length === 0) throw new Problem('Build "server", "app" or "browser".');
  for (const [, buildPart] of chosen) await buildPart();
});
