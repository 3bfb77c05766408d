import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const appFolder = 'apps/mobile';

// Building needs nothing from Expo's servers.
export const expoSettings = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function expo(...args: string[]): void {
  execFileSync(process.execPath, [createRequire(import.meta.url).resolve('expo/bin/cli'), ...args], {
    cwd: appFolder,
    env: { ...process.env, ...expoSettings },
    stdio: 'inherit',
  });
}
