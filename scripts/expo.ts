import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export const root = join(__dirname, '..');

/** Runs Expo's command line on the app, with its telemetry off. */
export function expo(args: string[], env: Record<string, string> = {}): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: join(root, 'mobile'),
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', ...env },
    stdio: 'inherit',
  });
}

export async function exportApp(folder: string, options: string[]): Promise<void> {
  const [code] = (await once(
    expo(['export', '--output-dir', folder, ...options], { EXPO_OFFLINE: '1' }),
    'exit',
  )) as [number];
  if (code !== 0) throw new Error(`The export failed with code ${code}`);
}
