import { test as base, expect } from '@playwright/test';
import { resolve } from 'node:path';

import { driveApp, type App } from '@/e2e/support/app';
import { startBackend } from '@/server/backend';
import { startFakeDataApi, type FakeDataApi } from '@/server/testing/fakeDataApi';

interface Fixtures {
    /** Without a key the backend serves its sample catalogue. */
    hasKey: boolean;
    webRoot: string;
    youtube: FakeDataApi;
    /** A restart empties the backend's cache and keeps its port, so the page keeps its storage. */
    backend: { url: string; stop(): Promise<void>; restart(options?: { hasKey: boolean }): Promise<void> };
    app: App;
}

// Chromium itself logs every refused lookup and missing picture, which the app cannot prevent.
const MAY_BE_REFUSED = /\/(video|channel|trends|rising|suggest|hashtags|health|sample)\b/;

export const test = base.extend<Fixtures>({
    hasKey: [true, { option: true }],
    webRoot: [resolve(process.env.WEB_ROOT ?? 'dist/web'), { option: true }],

    // eslint-disable-next-line no-empty-pattern -- Playwright requires a pattern here.
    youtube: async ({}, provide) => {
        const youtube = await startFakeDataApi();
        await provide(youtube);
        await youtube.close();
    },

    backend: async ({ youtube, hasKey, webRoot }, provide) => {
        const start = (port, withKey) =>
            startBackend({
                port,
                webRoot,
                youtubeApiUrl: youtube.url,
                youtubeApiKey: withKey ? youtube.key : undefined,
                log: () => undefined,
            });
        let running = await start(0, hasKey);
        const { url } = running;
        await provide({
            url,
            stop: () => running.close(),
            async restart(options = { hasKey }) {
                await running.close();
                running = await start(Number(new URL(url).port), options.hasKey);
            },
        });
        await running.close();
    },

    /** The opened app. Its test fails on any console error, uncaught error or request to another host. */
    app: async ({ page, backend, youtube }, provide) => {
        const problems: string[] = [];
        page.on('pageerror', (error) => problems.push(`Uncaught: ${error.stack}`));
        page.on('console', (message) => {
            const { url } = message.location();
            const isRefusal = message.text().startsWith('Failed to load resource') && MAY_BE_REFUSED.test(url);
            if (message.type() === 'error' && !isRefusal) problems.push(`Console: ${message.text()} (${url})`);
        });
        page.context().on('request', (request) => {
            const { origin, protocol } = new URL(request.url());
            if (protocol !== 'data:' && ![backend.url, youtube.url].includes(origin)) problems.push(request.url());
        });

        await page.goto(backend.url);
        await provide(driveApp(page));
        expect(problems).toEqual([]);
    },
});

export { expect };
