import type { SchemaPicker } from '@/types/schemas.types';

/** One kind of stored value. Each has its own version, so that changing a cache never touches the user's work. */
export interface Format<T> {
    version: number;
    /** Earlier versions that the schema reads as they are. */
    alsoReads?: readonly number[];
    schema: SchemaPicker<T>;
}

const format = <T>(version: number, schema: SchemaPicker<T>, alsoReads?: number[]): Format<T> => ({
    version,
    schema,
    alsoReads,
});

export const FORMATS = {
    settings: format(1, (schemas) => schemas.settings),
    estimate: format(1, (schemas) => schemas.estimate),
    myTags: format(1, (schemas) => schemas.myTags),
    video: format(1, (schemas) => schemas.video),
    // Version 1 also held an earlier ranking, which the schema drops.
    chart: format(2, (schemas) => schemas.chart, [1]),
    rising: format(1, (schemas) => schemas.rising),
    search: format(1, (schemas) => schemas.search),
    channel: format(1, (schemas) => schemas.channel),
};
