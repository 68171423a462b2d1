import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';

import { useToolkit } from '@/context/toolkit';
import { useAfterPaint } from '@/hooks/ui/useAfterPaint';
import type { Lookup } from '@/hooks/lookup/useLookup';
import { useTypedLookup, type LookupField } from '@/hooks/lookup/useTypedLookup';
import { cardThumbnailUrl } from '@/lib/utils/thumbnails';
import { parseVideoLink, shortUrl } from '@/lib/utils/videoLinks';
import type { ShelfEntry } from '@/types/shelf.types';
import type { VideoLookup, VideoPreview } from '@/types/video.types';

export interface Tags {
    field: LookupField;
    lookup: Lookup<VideoLookup>;
    /** The full record, or the row that led here while the full record is missing. */
    video?: VideoPreview & { description?: string };
    lookupKey?: string;
    recent?: ShelfEntry[];
    open: (videoId: string) => void;
    /** Goes up each time that a video is opened from a list, which may be scrolled far from the card. */
    openCount: number;
}

export function useTags(preview: VideoPreview | undefined): Tags {
    const { sources, cache } = useToolkit();
    const { field, lookup, lookupKey } = useTypedLookup(sources.video, parseVideoLink);
    // Opening a video reorders this list, which the card should not wait for.
    const recent = useAfterPaint(useStore(cache.videos.index));
    const [openCount, setOpenCount] = useState(0);
    const open = useLatestCallback((videoId: string) => {
        field.enter(shortUrl(videoId));
        setOpenCount(openCount + 1);
    });
    const { record, failure } = lookup;
    const partial = !record && preview?.videoId === lookupKey && failure !== 'notFound' ? preview : undefined;

    return {
        field,
        lookup: partial
            ? {
                  ...lookup,
                  isLoading: false,
                  isSample: partial.sample === true,
                  savedCopyAt: failure && partial.fetchedAt,
              }
            : lookup,
        video: record ? { ...record, thumbUrl: cardThumbnailUrl(record.thumbnails) } : partial,
        lookupKey,
        recent,
        open,
        openCount,
    };
}
