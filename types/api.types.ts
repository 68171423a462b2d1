import { z } from 'zod';

export const errorReplySchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

/** Every `error.code` that the backend sends. */
export type ErrorCode =
    | 'bad_input'
    | 'too_large'
    | 'no_route'
    | 'not_found'
    | 'quota_spent'
    | 'client_limit'
    | 'too_fast'
    | 'needs_key'
    | 'key_refused'
    | 'youtube_unavailable'
    | 'internal';

export const healthSchema = z.object({
    status: z.literal('ok'),
    /** What can be looked up while the backend has no key. Absent once it has one. */
    samples: z
        .object({
            videos: z.array(z.object({ videoId: z.string(), title: z.string() })),
            handles: z.array(z.string()),
            terms: z.array(z.string()),
            regions: z.array(z.string()),
        })
        .optional(),
});

export type Health = z.infer<typeof healthSchema>;
