import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import HashtagsCard from '@/components/hashtags/HashtagsCard';
import Page from '@/components/layout/Page';
import LookupHero from '@/components/lookup/LookupHero';
import LookupIntro from '@/components/lookup/LookupIntro';
import LookupStatusView from '@/components/lookup/LookupStatusView';
import SourceLine from '@/components/lookup/SourceLine';
import { useArrival } from '@/hooks/navigation/useArrival';
import { useCopy } from '@/hooks/ui/useCopy';
import { useHashtags } from '@/hooks/hashtags/useHashtags';
import { searchUrl } from '@/lib/utils/searchTerms';
import type { MoreRoutes } from '@/types/navigation.types';

const EMPTY = {
    icon: 'sparkles-outline',
    title: '50 hashtags from one keyword',
    advice: 'They come from the hashtags and tags of the videos that rank for it.',
} as const;

export default function HashtagsScreen({ route }: NativeStackScreenProps<MoreRoutes, 'Hashtags'>): ReactNode {
    const hashtags = useHashtags();
    const { field, lookup, selected, toggle } = hashtags;
    const { record } = lookup;
    const { copyHashtags } = useCopy();
    useArrival(route.params, ({ keyword }) => field.enter(keyword));

    return (
        <Page title="Hashtags">
            <LookupHero
                label="Keyword"
                placeholder="e.g. baking"
                icon="sparkles-outline"
                action="Generate"
                inputMode="text"
                field={field}
                busy={lookup.isLoading}
            />
            <LookupStatusView status={lookup} />
            <LookupIntro typed={hashtags} samples="terms" empty={EMPTY} />
            {record && (
                <>
                    <HashtagsCard
                        set={record}
                        selected={selected}
                        isFetching={lookup.isFetching}
                        onToggle={toggle}
                        onCopy={copyHashtags}
                        onRegenerate={lookup.refresh}
                    />
                    {record.foundCount > 0 && <SourceLine record={record} url={searchUrl(record.keyword)} />}
                </>
            )}
        </Page>
    );
}
