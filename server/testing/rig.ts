import { afterAll, afterEach, beforeAll, beforeEach, expect, jest } from '@jest/globals';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { startBackend, type Backend, type BackendOptions } from '@/server/backend';
import { startFakeDataApi, type FakeDataApi } from '@/server/testing/fakeDataApi';
import { GOOGLE_MARKER } from '@/server/testing/googleErrors';
import { errorReplySchema } from '@/types/api.types';

export interface Answer {
    status: number;
    headers: Headers;
    body: unknown;
    /** `200`, or the status and error code, such as `404 not_found`. */
    outcome: string;
}

export interface TestBackend extends Backend {
    /** With `from`, the request comes through a proxy from that address. */
    get(path: string, from?: string): Promise<Answer>;
    post(path: string, body: unknown): Promise<Answer>;
}

export interface Rig {
    fake: FakeDataApi;
    logs: string[];
    /** An empty folder, which goes with the test. */
    folder: string;
    start(options?: BackendOptions): Promise<TestBackend>;
    /** The calls that have reached YouTube. */
    spent(): { units: number; searches: number };
    /** Resolves once the next call has reached YouTube, with the function that lets its answer go. */
    holdNextCall(): Promise<() => void>;
    moveClock(ms: number): void;
}

/** Noon Pacific. */
export const START_TIME = '2026-10-05T19:00:00.000Z';

/** One of each lookup that reaches YouTube by GET. */
export const LOOKUPS = ['/video?id=sampleBread', '/channel?q=@flourlab', '/trends?region=JP', '/suggest?term=trailer'];

const LONGEST_WAIT_MS = 25_000;

/** Waits for something that a backend does by itself. */
export async function until(isDone: () => boolean | Promise<boolean>): Promise<void> {
    const giveUp = AbortSignal.timeout(LONGEST_WAIT_MS);
    while (!(await isDone())) await sleep(10, undefined, { signal: giveUp });
}

/** A fake Data API, backends on demand and a clock that stands still. Every test is checked for leaks. */
export function setUpRig(): Rig {
    let backends: Backend[] = [];
    let sent: string[] = [];

    async function ask(url: string, init: RequestInit): Promise<Answer> {
        const response = await fetch(url, init);
        const { status, headers } = response;
        const text = await response.text();
        sent.push(text, ...headers.values());
        const body = JSON.parse(text);
        const outcome = response.ok ? `${status}` : `${status} ${errorReplySchema.parse(body).error.code}`;
        return { status, headers, body, outcome };
    }

    const rig = {
        async start(options) {
            const backend = await startBackend({
                port: 0,
                youtubeApiKey: rig.fake.key,
                youtubeApiUrl: rig.fake.url,
                trustProxy: ['loopback'],
                log: (line) => rig.logs.push(line),
                ...options,
                limits: { clockCheckMs: 10, ...options?.limits },
            });
            backends.push(backend);
            return {
                ...backend,
                get: (path, from) => ask(backend.url + path, { headers: from ? { 'x-forwarded-for': from } : {} }),
                post: (path, body) =>
                    ask(backend.url + path, {
                        method: 'POST',
                        headers: { 'content-type': 'application/json' },
                        body: typeof body === 'string' ? body : JSON.stringify(body),
                    }),
            };
        },
        spent() {
            const searches = rig.fake.calls().filter(({ method }) => method === 'search').length;
            return { units: rig.fake.calls().length - searches, searches };
        },
        holdNextCall: () =>
            new Promise((reached) =>
                rig.fake.set({
                    rewrite(answer) {
                        rig.fake.set({ rewrite: (next) => next });
                        return new Promise((resolve) => reached(() => resolve(answer)));
                    },
                }),
            ),
        moveClock: (ms) => jest.setSystemTime(Date.now() + ms),
    } as Rig;

    beforeAll(async () => void (rig.fake = await startFakeDataApi()));
    afterAll(() => rig.fake.close());

    beforeEach(() => {
        [backends, sent, rig.logs] = [[], [], []];
        rig.folder = mkdtempSync(join(tmpdir(), 'backend-'));
        rig.fake.reset();
        jest.useFakeTimers({
            now: Date.parse(START_TIME),
            // Sockets need real timers, so only the date is faked.
            doNotFake: [
                'setTimeout',
                'clearTimeout',
                'setInterval',
                'clearInterval',
                'setImmediate',
                'clearImmediate',
                'nextTick',
                'queueMicrotask',
                'performance',
                'hrtime',
            ],
        });
    });

    afterEach(async () => {
        await Promise.all(backends.map((backend) => backend.close()));
        rmSync(rig.folder, { recursive: true });
        jest.useRealTimers();
        expect([...sent, ...rig.logs].join('\n')).not.toMatch(new RegExp(`${rig.fake.key}|${GOOGLE_MARKER}`));
        expect(rig.logs.join('\n')).not.toMatch(/\?\w+=/);
    });

    return rig;
}
