import { execFileSync } from 'node:child_process';
import { cp, mkdir, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';

/** What the Dockerfile copies, besides dist/ and node_modules/. */
const RELEASE_PATHS = ['package.json', 'data', 'migrations'];

/** Links the packages that `npm ci --omit=dev` installs. Nested ones come with their parent. */
async function linkProductionPackages(releaseDirectory) {
  const { packages } = JSON.parse(await readFile('package-lock.json', 'utf8'));
  for (const [path, { dev }] of Object.entries(packages)) {
    if (dev || path.lastIndexOf('node_modules/') !== 0) continue;
    await mkdir(dirname(join(releaseDirectory, path)), { recursive: true });
    await symlink(resolve(path), join(releaseDirectory, path));
  }
}

/** Builds the server once, in a directory with no source, dev/ or development dependency. */
export default async function buildRelease(project) {
  const releaseDirectory = await mkdtemp(join(tmpdir(), 'trendward-release-'));
  const outputDirectory = join(releaseDirectory, 'dist');
  execFileSync('node_modules/.bin/tsc', [
    '-p',
    'tsconfig.build.json',
    '--noCheck',
    '--outDir',
    outputDirectory,
  ]);
  for (const path of RELEASE_PATHS)
    await cp(path, join(releaseDirectory, path), { recursive: true });
  await linkProductionPackages(releaseDirectory);
  project.provide('releaseDirectory', releaseDirectory);
  return () => rm(releaseDirectory, { recursive: true });
}
