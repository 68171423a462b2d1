import { defineConfig } from '@playwright/test';

import { chromiumOptions } from '@/scripts/chromium';

export default defineConfig({
    testDir: 'e2e',
    fullyParallel: true,
    forbidOnly: true,
    workers: 2,
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 15_000 },
    use: {
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        locale: 'en-US',
        timezoneId: 'UTC',
        permissions: ['clipboard-read', 'clipboard-write'],
        // Each test would fill the worker's cache anew. The tests of the installed app turn it on.
        serviceWorkers: 'block',
        actionTimeout: 15_000,
        screenshot: 'only-on-failure',
        // No name resolves, so a stray request fails its test without leaving the machine.
        launchOptions: { ...chromiumOptions(), args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'] },
    },
});
