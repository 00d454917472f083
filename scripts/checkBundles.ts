// Exports the production bundles, and fails if one contains development code or is too large.
import { execSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 6_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e)\//;
const ENTRY_SOURCE_PATTERN = /^\/?src\/runtime\/registerApp\.tsx$/;
// Expo ships the Hermes compiler for Linux on x64 only.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

function checkBundle(directory: string, platform: string): void {
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (!mapName) throw new Error(`The ${platform} export has no source map`);
  const mapPath = path.join(directory, mapName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(mapPath, 'utf8'));
  const byteCount = statSync(mapPath.replace(/\.map$/, '')).size;
  console.log(`${platform}: ${sources.length} modules, ${(byteCount / 1e6).toFixed(2)} MB`);

  if (!sources.some((source) => ENTRY_SOURCE_PATTERN.test(source))) {
    throw new Error(`The ${platform} source map has no paths relative to the project root`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle has ${byteCount} bytes, over ${MAX_BUNDLE_BYTES}`);
  }
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'gilmoa-export-'));
try {
  const options = [
    ...PLATFORMS.map((platform) => `--platform ${platform}`),
    `--output-dir "${outputDirectory}"`,
    '--source-maps',
    canCompileBytecode ? '' : '--no-bytecode',
  ];
  execSync(`expo export ${options.join(' ')}`, { stdio: ['ignore', 'ignore', 'inherit'] });
  for (const platform of PLATFORMS) {
    checkBundle(path.join(outputDirectory, '_expo/static/js', platform), platform);
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
