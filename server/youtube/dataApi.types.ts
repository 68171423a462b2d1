import type { ChannelRef } from '@/types/channel.types';

/** The four calls that the backend makes. Each gives the body of the reply unchecked, or rejects with a Failure. */
export interface DataApi {
    videos(ids: readonly string[], signal: AbortSignal): Promise<unknown>;
    /** May also give `NO_SUCH_CHART`. */
    chart(region: string, category: string | null, signal: AbortSignal): Promise<unknown>;
    channel(channel: ChannelRef, signal: AbortSignal): Promise<unknown>;
    search(term: string, signal: AbortSignal): Promise<unknown>;
    /** Ends its connections, and any call still on them. */
    close?(): Promise<void>;
}
