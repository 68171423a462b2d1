import { z } from 'zod';

import { accept, refuse } from '@/lib/utils/parsed';
import type { Parsed } from '@/types/input.types';

export interface BackendSettings {
    /** Without a key the backend serves sample data. */
    youtubeApiKey?: string;
    youtubeApiUrl?: string;
    port?: number;
    host?: string;
    clientLimits?: boolean;
    trustProxy?: string[];
    /** Without a folder or Redis, everything is kept in memory. */
    dataDir?: string;
    redisUrl?: string;
    dailyUnits?: number;
    dailySearches?: number;
    /** Fetches the charts that nobody has opened today. Off unless asked for. */
    dailyCharts?: boolean;
    /** The backend that the app was built to call, where that is not the page's own. */
    publicUrl?: string;
}

const proxySchema = z.union([
    z.ipv4(),
    z.ipv6(),
    z.cidrv4(),
    z.cidrv6(),
    z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);
// A range of every address would let any client name its own.
const isProxy = (text: string): boolean => proxySchema.safeParse(text).success && !text.endsWith('/0');

const webUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });
const switchSchema = z.stringbool({ truthy: ['on'], falsy: ['off'], error: 'must be on or off' });
const budgetSchema = z
    .string()
    .regex(/^[1-9]\d*$/, 'must be a whole number above zero')
    .transform(Number);

// No message repeats the value, which can be a secret.
const environmentSchema = z
    .object({
        YOUTUBE_API_KEY: z.string().regex(/^[!-~]+$/, 'must be one word of ASCII, as Google shows it'),
        YOUTUBE_API_URL: webUrlSchema,
        PORT: z
            .string()
            .refine((text) => /^\d+$/.test(text) && Number(text) <= 65535, 'must be a number from 0 to 65535')
            .transform(Number),
        HOST: z.string(),
        CLIENT_LIMITS: switchSchema,
        TRUST_PROXY: z
            .string()
            .transform((text) => text.split(/\s*,\s*/))
            .refine(
                (proxies) => proxies.every(isProxy),
                'must list the addresses or ranges of your proxies, such as 127.0.0.1,10.0.0.0/8',
            ),
        REDIS_URL: z.url({ protocol: /^rediss?$/, error: 'must be a redis:// or rediss:// URL' }),
        DATA_DIR: z.string(),
        DAILY_UNITS: budgetSchema,
        DAILY_SEARCHES: budgetSchema,
        DAILY_CHARTS: switchSchema,
        // The app's build judges this one.
        EXPO_PUBLIC_BACKEND_URL: webUrlSchema.optional().catch(undefined),
    })
    .partial();

export function parseSettings(environment: Record<string, string | undefined>): Parsed<BackendSettings> {
    const filled = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
    const { data, error } = environmentSchema.safeParse(Object.fromEntries(filled));
    if (error) return refuse(error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join('\n'));
    return accept({
        youtubeApiKey: data.YOUTUBE_API_KEY,
        youtubeApiUrl: data.YOUTUBE_API_URL,
        port: data.PORT,
        host: data.HOST,
        clientLimits: data.CLIENT_LIMITS,
        trustProxy: data.TRUST_PROXY,
        dataDir: data.DATA_DIR,
        redisUrl: data.REDIS_URL,
        dailyUnits: data.DAILY_UNITS,
        dailySearches: data.DAILY_SEARCHES,
        dailyCharts: data.DAILY_CHARTS,
        publicUrl: data.EXPO_PUBLIC_BACKEND_URL,
    });
}
