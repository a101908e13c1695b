import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { inject, vi } from 'vitest';

/** The timeout only ends a failing test; no result depends on it. */
export function waitUntil(getValue) {
  return vi.waitUntil(getValue, { timeout: 90_000, interval: 100 });
}

/** Runs Node in the release directory, with no variable other than those of environment. */
export function spawnRelease(nodeArguments, environment) {
  // --preserve-symlinks keeps linked packages from resolving development dependencies.
  const child = spawn(process.execPath, ['--preserve-symlinks', ...nodeArguments], {
    cwd: inject('releaseDirectory'),
    env: { NODE_ENV: 'production', ...environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  const exitCode = once(child, 'close').then(([code]) => code);

  return {
    getOutput: () => output,
    hasExited: () => child.exitCode !== null,
    waitForExit: () => exitCode,
    /** Resolves to the exit code. */
    stop(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
}
