import useLatestCallback from 'use-latest-callback';

import { useGoTo } from '@/hooks/navigation/useGoTo';
import type { RankedVideo } from '@/lib/utils/rankedRows';
import type { FetchedRecord } from '@/types/record.types';

/** Opens a list's row in Tags, dated and labelled as the list itself is. */
export function useOpenVideo(list: FetchedRecord | undefined): (video: RankedVideo) => void {
    const goTo = useGoTo();
    return useLatestCallback(
        (video) => list && goTo.tags({ ...video, fetchedAt: list.fetchedAt, sample: list.sample }),
    );
}
