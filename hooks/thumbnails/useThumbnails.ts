import { useQuery } from '@tanstack/react-query';

import { useToolkit } from '@/context/toolkit';
import { useComeback } from '@/hooks/lookup/useComeback';
import { useTypedLookup, type LookupField } from '@/hooks/lookup/useTypedLookup';
import { failureKind } from '@/lib/services/backend/lookupFailure';
import { probeThumbnails, type ProbedSizes } from '@/lib/services/pictures/thumbnailProbe';
import { parseVideoLink } from '@/lib/utils/videoLinks';
import type { LookupStatus } from '@/types/lookup.types';
import type { VideoLookup } from '@/types/video.types';

export interface Thumbnails {
    field: LookupField;
    lookupKey?: string;
    /** The video's lookup and the loading of its pictures, as one. */
    lookup: LookupStatus;
    video?: VideoLookup;
    sizes?: ProbedSizes;
    isProbing: boolean;
    probeAgain: () => void;
}

export function useThumbnails(): Thumbnails {
    const { field, lookup, lookupKey } = useTypedLookup(useToolkit().sources.video, parseVideoLink);
    const video = lookup.record;
    const listed = video?.thumbnails;
    const probe = useQuery({
        queryKey: ['thumbnails', listed],
        queryFn: () => probeThumbnails(listed ?? []),
        enabled: listed !== undefined,
    });
    const probeAgain = (): void => void (listed && probe.refetch({ cancelRefetch: false }));
    useComeback(() => (probe.error || probe.data?.uncheckedCount) && probeAgain());
    const probeFailure = probe.error && !probe.isFetching && !probe.data ? failureKind(probe.error) : undefined;

    return {
        field,
        lookupKey,
        video,
        sizes: probe.data,
        isProbing: probe.isFetching,
        probeAgain,
        lookup: {
            ...lookup,
            subject: 'thumbnails',
            isLoading: lookup.isLoading || probe.isLoading,
            failure: probeFailure ?? lookup.failure,
            savedCopyAt: probe.data && lookup.savedCopyAt,
            refresh() {
                probeAgain();
                return lookup.refresh();
            },
        },
    };
}
