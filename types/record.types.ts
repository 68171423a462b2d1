import { z } from 'zod';

export const instantSchema = z.iso.datetime({ offset: true });
export const countSchema = z.int().nonnegative();

/** Links to other schemes never reach an image or a download. A leading slash means our own backend. */
export const imageUrlSchema = z.string().regex(/^(https?:\/\/|\/[^/])/);

export const fetchedRecordSchema = z.object({
    /** When the backend got the record from YouTube. */
    fetchedAt: instantSchema,
    /** Present on made-up records, which a backend without a key serves. */
    sample: z.literal(true).optional(),
    /** Why the backend answered with a record past its lifetime: an error code, or `paced` to make the quota last. */
    staleReason: z.string().optional(),
});

export type FetchedRecord = z.infer<typeof fetchedRecordSchema>;
