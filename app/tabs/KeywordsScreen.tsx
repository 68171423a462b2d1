import type { ReactNode } from 'react';

import SharedTagsHeading from '@/components/keywords/SharedTagsHeading';
import SuggestionsCard from '@/components/keywords/SuggestionsCard';
import PageFrame from '@/components/layout/PageFrame';
import RowList from '@/components/layout/RowList';
import LookupHero from '@/components/lookup/LookupHero';
import LookupIntro from '@/components/lookup/LookupIntro';
import LookupStatusView from '@/components/lookup/LookupStatusView';
import SourceLine from '@/components/lookup/SourceLine';
import ListRowView from '@/components/ranking/ListRowView';
import StatusView from '@/components/ui/StatusView';
import { useKeywords, type KeywordsRow } from '@/hooks/keywords/useKeywords';
import { useAddToMyTags } from '@/hooks/myTags/useAddToMyTags';
import { useGoTo } from '@/hooks/navigation/useGoTo';
import { useRowActions } from '@/hooks/ranking/useRowActions';
import { useCopy } from '@/hooks/ui/useCopy';
import { searchUrl } from '@/lib/utils/searchTerms';

const EMPTY = {
    icon: 'key-outline',
    title: 'Research a topic',
    advice: 'See the videos that rank for a term, and the phrases and tags that they share.',
} as const;

export default function KeywordsScreen(): ReactNode {
    const keywords = useKeywords();
    const { lookup, rows } = keywords;
    const { record } = lookup;
    const { copyKeyword } = useCopy();
    const { addVideos } = useAddToMyTags();
    const actions = useRowActions(record?.term ?? '');
    const goTo = useGoTo();

    async function addRanking(): Promise<void> {
        if (await addVideos(record?.videos ?? [])) goTo.over('MyTags');
    }

    const renderRow = (row: KeywordsRow): ReactNode =>
        row.kind === 'sharedTagsHeading' ? (
            <SharedTagsHeading onAdd={() => void addRanking()} />
        ) : (
            <ListRowView showsWholeTitles row={row} actions={actions} videoTestID="ranking-row" />
        );

    return (
        <PageFrame>
            <RowList
                rows={rows}
                renderRow={renderRow}
                footer={record && <SourceLine record={record} url={searchUrl(record.term)} />}
            >
                <LookupHero
                    label="Search term"
                    placeholder="e.g. sourdough bread"
                    icon="key-outline"
                    action="Search"
                    inputMode="text"
                    typed={keywords}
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
                        videoCount={record.videoCount}
                        onCopy={copyKeyword}
                        onMakeHashtags={(keyword) => goTo.over('Hashtags', { keyword })}
                    />
                )}
            </RowList>
        </PageFrame>
    );
}
