import { parseSettings } from '@/server/settings';

test('an empty setting is unset', () => {
    expect(parseSettings({ YOUTUBE_API_KEY: '', PORT: ' ', REDIS_URL: '' })).toEqual({ ok: true, value: {} });
});

test('reads every setting', () => {
    const { value } = parseSettings({
        YOUTUBE_API_KEY: ' key ',
        YOUTUBE_API_URL: 'http://127.0.0.1:4100',
        PORT: '0',
        HOST: '::1',
        CLIENT_LIMITS: 'OFF',
        TRUST_PROXY: 'loopback, 10.0.0.0/8,::1',
        REDIS_URL: 'redis://127.0.0.1:6379',
    });
    expect(value).toEqual({
        youtubeApiKey: 'key',
        youtubeApiUrl: 'http://127.0.0.1:4100',
        port: 0,
        host: '::1',
        clientLimits: false,
        trustProxy: ['loopback', '10.0.0.0/8', '::1'],
        redisUrl: 'redis://127.0.0.1:6379',
    });
});

test.each([
    ['YOUTUBE_API_KEY', 'two secrets'],
    ['YOUTUBE_API_URL', 'localhost:4100'],
    ['PORT', '80a'],
    ['PORT', '70000'],
    ['CLIENT_LIMITS', 'maybe'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '0.0.0.0/0'],
    ['REDIS_URL', 'http://user:secret@localhost'],
])('refuses %s=%s by name, without repeating the value', (name, value) => {
    const { message } = parseSettings({ [name]: value });
    expect(message).toMatch(new RegExp(`^${name} must .*\\.$`));
    expect(message).not.toContain(value);
});
