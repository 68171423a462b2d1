import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import HashtagsCard from '@/components/hashtags/HashtagsCard';
import Page from '@/components/layout/Page';
import LookupHero from '@/components/lookup/LookupHero';
import LookupIntro from '@/components/lookup/LookupIntro';
import LookupStatusView from '@/components/lookup/LookupStatusView';
import SourceLine from '@/components/lookup/SourceLine';
import { useCopy } from '@/hooks/ui/useCopy';
import { useHashtags } from '@/hooks/hashtags/useHashtags';
import { searchUrl } from '@/lib/utils/searchTerms';
import type { StackRoutes } from '@/types/navigation.types';

const EMPTY = {
    icon: 'sparkles-outline',
    title: '50 hashtags from one keyword',
    advice: 'They come from the hashtags and tags of the videos that rank for it.',
} as const;

export default function HashtagsScreen({ route }: NativeStackScreenProps<StackRoutes, 'Hashtags'>): ReactNode {
    const hashtags = useHashtags(route.params);
    const { lookup, set, selected, toggle } = hashtags;
    const { copyHashtags } = useCopy();

    return (
        <Page title="Hashtags">
            <LookupHero
                label="Keyword"
                placeholder="e.g. baking"
                icon="sparkles-outline"
                action="Generate"
                inputMode="text"
                typed={hashtags}
            />
            <LookupStatusView status={lookup} />
            <LookupIntro typed={hashtags} samples="terms" empty={EMPTY} />
            {set && (
                <>
                    <HashtagsCard
                        set={set}
                        selected={selected}
                        isFetching={hashtags.isRegenerating}
                        onToggle={toggle}
                        onCopy={copyHashtags}
                        onRegenerate={hashtags.regenerate}
                    />
                    {set.paddingCount < set.tags.length && <SourceLine record={set} url={searchUrl(set.keyword)} />}
                </>
            )}
        </Page>
    );
}
