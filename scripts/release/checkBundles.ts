import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { createTemporaryDirectory } from './createTemporaryDirectory';
import { runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'] as const;
const MAX_BYTECODE_MB = 9.5;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

function readJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(path, 'utf8')) as Content;
}

function checkBundle(platform: Platform, bundlePath: string): void {
  assert.match(bundlePath, /\.hbc$/);
  const sizeMb = statSync(bundlePath).size / 1e6;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode`);
  assert.ok(sizeMb <= MAX_BYTECODE_MB, `The ${platform} bundle exceeds ${MAX_BYTECODE_MB} MB`);

  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  assert.ok(sources.includes('/src/App.tsx'), 'Source paths must start at the project root');
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  assert.deepEqual(devSources, [], `The ${platform} bundle contains ${devSources.join(', ')}`);
}

const outputDirectory = createTemporaryDirectory();
runExpo(['export', '--source-maps', '--output-dir', outputDirectory, ...process.argv.slice(2)]);
const { fileMetadata } = readJson<ExportMetadata>(join(outputDirectory, 'metadata.json'));
for (const platform of PLATFORMS) {
  checkBundle(platform, join(outputDirectory, fileMetadata[platform].bundle));
}
