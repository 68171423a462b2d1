import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The machine's own browser: `CHROME_PATH`, else Chromium on the PATH, else Chrome where it installs itself. */
export function chromiumOptions(): LaunchOptions {
    const folders: string[] = process.env.PATH?.split(delimiter) ?? [];
    const candidates = ['chromium', 'chromium-browser'].flatMap((name) => folders.map((folder) => join(folder, name)));
    const executablePath = process.env.CHROME_PATH ?? candidates.find((path) => existsSync(path));
    return executablePath ? { executablePath } : { channel: 'chrome' };
}
