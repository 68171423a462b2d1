import { useToolkit } from '@/context/toolkit';
import { useOpenTag } from '@/hooks/ranking/useOpenTag';
import { useTypedLookup, type TypedLookup } from '@/hooks/lookup/useTypedLookup';
import { describeUsage, tagRows, videoRow, type ListRow } from '@/lib/utils/rankedRows';
import { parseSearchTerm } from '@/lib/utils/searchTerms';
import { countTags } from '@/lib/utils/tagCounts';
import { cardThumbnailUrl } from '@/lib/utils/thumbnails';
import type { KeywordResult } from '@/types/keywords.types';
import type { VideoLookup } from '@/types/video.types';

export interface Keywords extends TypedLookup<KeywordResult> {
    rows: ListRow[];
    toggleTag: (key: string) => void;
}

function rankingRows(videos: readonly VideoLookup[], openKey: string | undefined): ListRow[] {
    if (!videos.length) return [];
    const ranked = videos.map((video, index) => ({
        ...video,
        rank: index + 1,
        thumbUrl: cardThumbnailUrl(video.thumbnails),
    }));
    const tags = tagRows(countTags(ranked), openKey, (count) => describeUsage(count, ranked.length));
    return [
        { kind: 'heading', text: 'Ranking now' },
        ...ranked.map((video) => videoRow(video)),
        { kind: 'heading', text: tags.length ? 'Shared tags' : 'None of these videos has tags' },
        ...tags,
    ];
}

export function useKeywords(): Keywords {
    const typed = useTypedLookup(useToolkit().sources.search, parseSearchTerm);
    const [openKey, toggleTag] = useOpenTag();
    return { ...typed, rows: rankingRows(typed.lookup.record?.videos ?? [], openKey), toggleTag };
}
