import { useToolkit } from '@/context/toolkit';
import { useTypedLookup, type TypedLookup } from '@/hooks/lookup/useTypedLookup';
import { headingRow, tagRow, videoRow, type ListRow } from '@/lib/utils/rankedRows';
import { parseSearchTerm } from '@/lib/utils/searchTerms';
import { countTags } from '@/lib/utils/tagCounts';
import { cardThumbnailUrl } from '@/lib/utils/thumbnails';
import type { KeywordResult } from '@/types/keywords.types';
import type { VideoLookup } from '@/types/video.types';

export type KeywordsRow = ListRow | { key: string; kind: 'sharedTagsHeading' };

export interface Keywords extends TypedLookup<KeywordResult> {
    rows: KeywordsRow[];
}

function rankingRows(videos: readonly VideoLookup[]): KeywordsRow[] {
    if (!videos.length) return [];
    const ranked = videos.map((video, index) => ({
        ...video,
        rank: index + 1,
        thumbUrl: cardThumbnailUrl(video.thumbnails),
    }));
    const tags = countTags(ranked).map((count) => tagRow(count, ranked.length));
    return [
        headingRow('Ranking now', 'As YouTube ranks them in the United States.'),
        ...ranked.map((video) => videoRow(video)),
        tags.length ? { key: 'shared tags', kind: 'sharedTagsHeading' } : headingRow('None of these videos has tags'),
        ...tags,
    ];
}

export function useKeywords(): Keywords {
    const typed = useTypedLookup(useToolkit().sources.search, parseSearchTerm);
    return { ...typed, rows: rankingRows(typed.lookup.record?.videos ?? []) };
}
