import type { ReactNode } from 'react';

import SuggestionsCard from '@/components/keywords/SuggestionsCard';
import PageFrame from '@/components/layout/PageFrame';
import LookupHero from '@/components/lookup/LookupHero';
import LookupIntro from '@/components/lookup/LookupIntro';
import LookupStatusView from '@/components/lookup/LookupStatusView';
import SourceLine from '@/components/lookup/SourceLine';
import RankedList from '@/components/ranking/RankedList';
import StatusView from '@/components/ui/StatusView';
import { useCopy } from '@/hooks/ui/useCopy';
import { useGoTo } from '@/hooks/navigation/useGoTo';
import { useKeywords } from '@/hooks/keywords/useKeywords';
import { useOpenVideo } from '@/hooks/ranking/useOpenVideo';
import { searchUrl } from '@/lib/utils/searchTerms';

const EMPTY = {
    icon: 'key-outline',
    title: 'Research a topic',
    advice: 'See the videos that rank for a term, and the phrases and tags that they share.',
} as const;

export default function KeywordsScreen(): ReactNode {
    const keywords = useKeywords();
    const { field, lookup, rows, toggleTag } = keywords;
    const { record } = lookup;
    const { copyTag, copyKeyword } = useCopy();
    const goTo = useGoTo();

    const openVideo = useOpenVideo(record);

    return (
        <PageFrame>
            <RankedList
                rows={rows}
                videoTestID="ranking-row"
                onOpenVideo={openVideo}
                onToggleTag={toggleTag}
                onCopyTag={copyTag}
                footer={record && <SourceLine record={record} url={searchUrl(record.term)} />}
            >
                <LookupHero
                    label="Search term"
                    placeholder="e.g. sourdough bread"
                    icon="key-outline"
                    action="Search"
                    inputMode="text"
                    field={field}
                    busy={lookup.isLoading}
                />
                <LookupStatusView status={lookup} skeletonRows={4} />
                <LookupIntro typed={keywords} samples="terms" empty={EMPTY} />
                {record?.videos.length === 0 && (
                    <StatusView
                        icon="search-outline"
                        title="No videos rank for this term"
                        advice="Check the spelling, or try a broader term."
                    />
                )}
                {!!record?.videos.length && (
                    <SuggestionsCard
                        suggestions={record.suggestions}
                        onCopy={copyKeyword}
                        onMakeHashtags={(keyword) => goTo.more('Hashtags', { keyword })}
                    />
                )}
            </RankedList>
        </PageFrame>
    );
}
