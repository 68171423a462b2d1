import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';

import { useToolkit } from '@/context/toolkit';
import type { Lookup } from '@/hooks/lookup/useLookup';
import { useTypedLookup, type LookupField } from '@/hooks/lookup/useTypedLookup';
import { useArrival } from '@/hooks/navigation/useArrival';
import { isNewer } from '@/lib/utils/dates';
import { cardThumbnailUrl } from '@/lib/utils/thumbnails';
import { parseVideoLink, shortUrl } from '@/lib/utils/videoLinks';
import type { HomeRoutes } from '@/types/navigation.types';
import type { ShelfEntry } from '@/types/shelf.types';
import type { VideoLookup, VideoPreview } from '@/types/video.types';

export interface Tags {
    field: LookupField;
    lookup: Lookup<VideoLookup>;
    /** The full record, or the row that led here while that is the newer of the two. */
    video?: VideoPreview & { description?: string };
    lookupKey?: string;
    recent?: ShelfEntry[];
    open: (videoId: string) => void;
    /** Goes up each time that a video is opened from elsewhere, when the screen may be scrolled far from the card. */
    openCount: number;
}

export function useTags(params: HomeRoutes['Tags']): Tags {
    const { sources, cache } = useToolkit();
    const { field, lookup, lookupKey } = useTypedLookup(sources.video, parseVideoLink);
    const recent = useStore(cache.videos.index);
    const row = useStore(cache.session, ({ openedRow, goneIds }) =>
        openedRow && openedRow.videoId === lookupKey && !goneIds?.has(lookupKey) ? openedRow : undefined,
    );
    const [openCount, setOpenCount] = useState(0);

    const show = useLatestCallback((text: string) => {
        field.enter(text);
        setOpenCount(openCount + 1);
    });
    const open = (videoId: string): void => show(shortUrl(videoId));
    useArrival(params, (sent) => ('videoId' in sent ? open(sent.videoId) : show(sent.refusedText)));

    const { record, failure } = lookup;
    const saved = record && { ...record, thumbUrl: cardThumbnailUrl(record.thumbnails) };
    const parts = { field, lookupKey, recent, open, openCount };
    if (!row || (record && !isNewer(row, record))) return { ...parts, lookup, video: saved };
    return {
        ...parts,
        lookup: { ...lookup, isLoading: false, isSample: row.sample === true, savedCopyAt: failure && row.fetchedAt },
        video: { description: record?.description, ...row },
    };
}
