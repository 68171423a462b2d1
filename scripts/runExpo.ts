import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

const EXPO_CLI = createRequire(resolve('package.json')).resolve('expo/bin/cli');

/** Runs the project's Expo CLI in this terminal, and rejects if it fails. */
export async function runExpo(args: readonly string[], env: Record<string, string> = {}): Promise<void> {
    const expo = spawn(process.execPath, [EXPO_CLI, ...args], {
        stdio: 'inherit',
        env: { EXPO_NO_TELEMETRY: '1', ...process.env, ...env },
    });
    const stop = (): void => void expo.kill();
    process.once('exit', stop);
    const [code] = (await once(expo, 'exit')) as [number | null];
    process.off('exit', stop);
    if (code) throw new Error(`expo ${args[0]} failed with code ${code}`);
}
