import { useQuery } from '@tanstack/react-query';

import { useToolkit } from '@/context/toolkit';
import { useTypedLookup, type LookupField } from '@/hooks/lookup/useTypedLookup';
import { failureKind } from '@/lib/services/backend/lookupFailure';
import { probeThumbnails } from '@/lib/services/pictures/thumbnailProbe';
import { parseVideoLink } from '@/lib/utils/videoLinks';
import type { LookupStatus } from '@/types/lookup.types';
import type { LoadedThumbnail, VideoLookup } from '@/types/video.types';

export interface Thumbnails {
    field: LookupField;
    lookupKey?: string;
    /** The video's lookup and the loading of its pictures, as one. */
    lookup: LookupStatus;
    video?: VideoLookup;
    sizes?: LoadedThumbnail[];
}

export function useThumbnails(): Thumbnails {
    const { field, lookup, lookupKey } = useTypedLookup(useToolkit().sources.video, parseVideoLink);
    const video = lookup.record;
    const listed = video?.thumbnails;
    const probe = useQuery({
        queryKey: ['thumbnails', listed],
        queryFn: () => probeThumbnails(listed ?? []),
        enabled: listed !== undefined,
        refetchOnReconnect: 'always',
    });
    const probeFailure = probe.error && !probe.isFetching ? failureKind(probe.error) : undefined;

    return {
        field,
        lookupKey,
        video,
        sizes: probe.data,
        lookup: {
            ...lookup,
            subject: 'thumbnails',
            isLoading: lookup.isLoading || probe.isLoading,
            failure: probeFailure ?? lookup.failure,
            savedCopyAt: probe.data && lookup.savedCopyAt,
            refresh() {
                if (listed) void probe.refetch();
                return lookup.refresh();
            },
        },
    };
}
