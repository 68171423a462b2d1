import DataLoader from 'dataloader';

import { IDS_PER_CALL } from '@/server/limits';
import type { VideoLookup } from '@/types/video.types';

// A lone lookup barely waits. A call in flight is the sign of a crowd, for which waiting saves units.
const WINDOW_MS = { idle: 5, busy: 30 };

/** Gathers lookups into calls of up to 50 videos, which cost the same one unit as a call for one. */
export function createVideoBatcher(
    loadMany: (ids: readonly string[]) => Promise<(VideoLookup | Error | null)[]>,
): (id: string) => Promise<VideoLookup | null> {
    let inFlight = 0;
    const loader = new DataLoader<string, VideoLookup | null>(
        (ids) => {
            inFlight += 1;
            return loadMany(ids).finally(() => (inFlight -= 1));
        },
        {
            cache: false,
            maxBatchSize: IDS_PER_CALL,
            batchScheduleFn: (dispatch) => setTimeout(dispatch, inFlight ? WINDOW_MS.busy : WINDOW_MS.idle),
        },
    );
    return (id) => loader.load(id);
}
