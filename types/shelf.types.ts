import { z } from 'zod';

import { countSchema, instantSchema } from '@/types/record.types';

export const shelfIndexSchema = z.array(
    z.object({
        key: z.string(),
        bytes: countSchema,
        datedAt: instantSchema,
        sample: z.literal(true).optional(),
        /** Enough to list the record without reading it. */
        title: z.string().optional(),
        subtitle: z.string().optional(),
        imageUrl: z.string().optional(),
    }),
);

export type ShelfEntry = z.infer<typeof shelfIndexSchema>[number];
