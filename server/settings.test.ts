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
        DATA_DIR: '/var/lib/toolkit',
        DAILY_UNITS: '50000',
        DAILY_SEARCHES: '500',
        DAILY_CHARTS: 'off',
        EXPO_PUBLIC_BACKEND_URL: 'https://toolkit.example',
    });
    expect(value).toEqual({
        youtubeApiKey: 'key',
        youtubeApiUrl: 'http://127.0.0.1:4100',
        port: 0,
        host: '::1',
        clientLimits: false,
        trustProxy: ['loopback', '10.0.0.0/8', '::1'],
        redisUrl: 'redis://127.0.0.1:6379',
        dataDir: '/var/lib/toolkit',
        dailyUnits: 50_000,
        dailySearches: 500,
        dailyCharts: false,
        publicUrl: 'https://toolkit.example',
    });
});

test.each([
    ['YOUTUBE_API_KEY', 'two secrets'],
    ['YOUTUBE_API_URL', 'localhost:4100'],
    ['PORT', '80a'],
    ['PORT', '70000'],
    ['CLIENT_LIMITS', 'maybe'],
    ['DAILY_UNITS', '10,000'],
    ['DAILY_SEARCHES', '0'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '0.0.0.0/0'],
    ['REDIS_URL', 'http://user:secret@localhost'],
])('refuses %s=%s by name, without repeating the value', (name, value) => {
    const { message } = parseSettings({ [name]: value });
    expect(message).toMatch(new RegExp(`^${name} must .*\\.$`));
    expect(message).not.toContain(value);
});
