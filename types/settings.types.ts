import { z } from 'zod';

import { decimalSchema } from '@/types/calculation.types';
import { countSchema, instantSchema } from '@/types/record.types';

const regionCodeSchema = z.string().regex(/^[A-Z]{2}$/);

export const settingsSchema = z.object({
    defaultRpm: decimalSchema,
    theme: z.enum(['system', 'light', 'dark']),
    /** Absent until the user picks one; until then Trends follows the device. */
    region: regionCodeSchema.optional(),
    /** The second region in Compare. */
    otherRegion: regionCodeSchema.optional(),
    recentRegions: z.array(regionCodeSchema),
    /** Absent for the overall chart. */
    category: z.string().optional(),
    analyticsEnabled: z.boolean(),
    /** Completed lookups since the last full-screen ad. */
    lookupCount: countSchema,
    lastInterstitialAt: instantSchema.optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

/** The fields that are still valid, so that one bad value does not reset the others. */
export const salvagedSettingsSchema = z.record(z.string(), z.unknown()).transform((stored): Partial<Settings> => {
    const valid = Object.entries(settingsSchema.shape).filter(([name, field]) => field.safeParse(stored[name]).success);
    return Object.fromEntries(valid.map(([name]) => [name, stored[name]]));
});
