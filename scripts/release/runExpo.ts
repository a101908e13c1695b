import { execFileSync } from 'node:child_process';

/** Runs an Expo CLI command offline. Throws when its exit code is not 0. */
export function runExpo(commandArguments: string[], projectDirectory = '.'): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: 'true', EXPO_OFFLINE: '1' },
    stdio: 'inherit',
  });
}
