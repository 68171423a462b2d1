import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';

import { createApp } from '@/server/http/app';
import { LOOKUPS, setUpRig } from '@/server/testing/rig';

const rig = setUpRig();

test('/health spends nothing and lists no samples once there is a key', async () => {
    expect((await (await rig.start()).get('/health')).body).toEqual({ status: 'ok' });
    expect(rig.fake.calls()).toEqual([]);
});

test.each([
    ['an unknown path', (backend) => backend.get('/videos?id=sampleBread'), '404 no_route'],
    ['the wrong method', (backend) => backend.get('/hashtags'), '404 no_route'],
    ['a broken escape', (backend) => backend.get('/%E0%A4%A'), '400 bad_input'],
    ['a huge URL', (backend) => backend.get(`/suggest?term=${'a'.repeat(20_000)}`), '431 too_large'],
    ['a huge header', (backend) => backend.get('/health', 'a'.repeat(20_000)), '431 too_large'],
    ['a huge body', (backend) => backend.post('/hashtags', { keyword: 'a'.repeat(140_000) }), '413 too_large'],
])('%s gets an error in our format that a browser may read', async (_, ask, expected) => {
    const { outcome, headers } = await ask(await rig.start());
    expect([outcome, headers.get('access-control-allow-origin')]).toEqual([expected, '*']);
    expect(rig.fake.calls()).toEqual([]);
});

test('a bug is logged by route, and the client learns nothing of it', async () => {
    const research = { video: () => Promise.reject(new Error('inner detail')) };
    const app = createApp({ research, sample: false, log: (line) => rig.logs.push(line) });
    const response = await fetch(`${await app.listen({ host: '127.0.0.1', port: 0 })}/video?id=sampleBread`);
    const { error } = await response.json();
    await app.close();
    expect([response.status, error.code]).toEqual([500, 'internal']);
    expect(error.message).not.toContain('inner detail');
    expect(rig.logs).toEqual([expect.stringContaining('GET /video failed: Error: inner detail')]);
});

test('a record that does not fit its route’s schema is never sent', async () => {
    const research = { video: async () => ({ videoId: 'sampleBread' }) };
    const app = createApp({ research, sample: false, log: (line) => rig.logs.push(line) });
    const response = await fetch(`${await app.listen({ host: '127.0.0.1', port: 0 })}/video?id=sampleBread`);
    await app.close();
    expect([response.status, rig.logs.length]).toEqual([500, 1]);
});

test.each(['/video?id=sampleBread', '/video', '/sample/sampleBread/default.png'])(
    '%s is not sniffed, and another origin may load it',
    async (path) => {
        const { headers } = await fetch((await rig.start({ youtubeApiKey: undefined })).url + path);
        expect(Object.fromEntries(headers)).toMatchObject({
            'x-content-type-options': 'nosniff',
            'cross-origin-resource-policy': 'cross-origin',
            'access-control-allow-origin': '*',
        });
    },
);

test('another origin may post JSON and read Retry-After, without credentials', async () => {
    const { url } = await rig.start();
    const { status, headers } = await fetch(`${url}/hashtags`, {
        method: 'OPTIONS',
        headers: { 'access-control-request-method': 'POST', 'access-control-request-headers': 'content-type' },
    });
    expect(status).toBe(204);
    expect(Object.fromEntries(headers)).toMatchObject({
        'access-control-allow-origin': '*',
        'access-control-allow-headers': 'content-type',
        'access-control-expose-headers': 'Retry-After',
    });
    expect(headers.has('access-control-allow-credentials')).toBe(false);
});

test.each([
    ['br, gzip', 'gzip'],
    ['gzip;q=0', null],
    ['identity', null],
])('a client that accepts "%s" gets the encoding %s', async (accepted, encoding) => {
    const { url } = await rig.start();
    const response = await fetch(`${url}/trends?region=JP`, { headers: { 'accept-encoding': accepted } });
    expect(response.headers.get('content-encoding')).toBe(encoding);
    expect(response.headers.get('vary')).toBe('Accept-Encoding');
    expect((await response.json()).region).toBe('JP');
});

test('no HTTP cache may keep a lookup or its error', async () => {
    const paths = [...LOOKUPS, '/rising?region=JP', '/video', '/video?id=unknown0000', '/video?id=sampleShort'];
    const backend = await rig.start({ limits: { clientRequestsPerMinute: paths.length } });
    const answers = [await backend.post('/hashtags', { keyword: 'bread', count: 5 })];
    for (const path of paths) answers.push(await backend.get(path));
    expect(answers.map(({ status, headers }) => [status, headers.get('cache-control')])).toEqual(
        [200, 200, 200, 200, 200, 200, 400, 404, 429].map((status) => [status, 'no-store']),
    );
});

describe('the web build', () => {
    const FOREVER = 'public, max-age=31536000, immutable';
    const FONT = '/assets/node_modules/@fonts/nunito/Nunito.0a1b.ttf';
    let webRoot;

    beforeAll(() => {
        webRoot = mkdtempSync(join(tmpdir(), 'web-'));
        for (const path of ['/index.html', '/sw.js', '/manifest.webmanifest', '/_expo/static/js/app.0a1b.js', FONT]) {
            mkdirSync(dirname(webRoot + path), { recursive: true });
            writeFileSync(webRoot + path, path);
            if (path !== FONT) writeFileSync(`${webRoot}${path}.br`, brotliCompressSync(path));
        }
    });
    afterAll(() => rmSync(webRoot, { recursive: true }));

    test.each([
        ['/', '/index.html', 'no-cache', 'br'],
        ['/?link=https%3A%2F%2Fyoutu.be%2FsampleBread%20100%', '/index.html', 'no-cache', 'br'],
        ['/sw.js', '/sw.js', 'no-cache', 'br'],
        ['/manifest.webmanifest', '/manifest.webmanifest', 'no-cache', 'br'],
        ['/_expo/static/js/app.0a1b.js', '/_expo/static/js/app.0a1b.js', FOREVER, 'br'],
        [FONT, FONT, FOREVER, null],
    ])('serves %s, outside the rate limit', async (path, content, caching, encoding) => {
        const { url } = await rig.start({ webRoot, limits: { clientRequestsPerMinute: 0 } });
        const response = await fetch(url + path, { headers: { 'accept-encoding': 'gzip, br' } });
        expect(await response.text()).toBe(content);
        expect(response.headers.get('cache-control')).toBe(caching);
        expect(response.headers.get('content-encoding')).toBe(encoding);
    });

    test.each(['/', '/sw.js'])('runs %s with its own scripts only, and with YouTube’s pictures', async (path) => {
        const { url } = await rig.start({ webRoot, publicUrl: 'https://toolkit.example/api' });
        const { headers } = await fetch(url + path);
        const directives = headers
            .get('content-security-policy')
            .split(';')
            .map((text) => text.split(' '));
        const policy = Object.fromEntries(directives.map(([name, ...sources]) => [name, sources]));
        const places = expect.arrayContaining([
            "'self'",
            'https://*.ytimg.com',
            rig.fake.url,
            'https://toolkit.example',
        ]);
        expect(policy).toMatchObject({
            'default-src': ["'self'"],
            'script-src': ["'self'"],
            'img-src': places,
            'connect-src': places,
        });
        expect(['upgrade-insecure-requests' in policy, headers.has('strict-transport-security')]).toEqual([
            false,
            false,
        ]);
    });

    test('leaves the API and its errors as they are', async () => {
        const backend = await rig.start({ webRoot });
        expect((await backend.get('/video?id=sampleBread')).outcome).toBe('200');
        expect((await backend.get('/missing.js')).outcome).toBe('404 no_route');
    });
});
