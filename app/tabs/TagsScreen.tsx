import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import FirstScreenList from '@/components/layout/FirstScreenList';
import PageFrame from '@/components/layout/PageFrame';
import LookupIntro from '@/components/lookup/LookupIntro';
import LookupStatusView from '@/components/lookup/LookupStatusView';
import VideoLinkHero from '@/components/lookup/VideoLinkHero';
import MyTagsButton from '@/components/myTags/MyTagsButton';
import RecentRow from '@/components/tags/RecentRow';
import VideoResult from '@/components/tags/VideoResult';
import SectionHeading from '@/components/ui/SectionHeading';
import { useTags } from '@/hooks/tags/useTags';
import type { StackRoutes } from '@/types/navigation.types';

const EMPTY = {
    icon: 'pricetags-outline',
    title: 'See any video’s exact tags',
    advice: 'In YouTube, tap Share and copy the link. Then tap Paste here.',
} as const;

export default function TagsScreen({ route }: NativeStackScreenProps<StackRoutes, 'Tags'>): ReactNode {
    const tags = useTags(route.params);
    const { lookup, video, recent, open } = tags;

    return (
        <PageFrame>
            <FirstScreenList
                rows={recent ?? []}
                renderRow={(entry) => <RecentRow entry={entry} onOpen={open} />}
                topKey={tags.openCount}
            >
                <VideoLinkHero typed={tags}>
                    <MyTagsButton />
                </VideoLinkHero>
                <LookupStatusView status={lookup} />
                <LookupIntro typed={tags} samples="videos" empty={recent?.length === 0 ? EMPTY : undefined} />
                {video && <VideoResult video={video} lookup={lookup} />}
                {!!recent?.length && <SectionHeading>Recent lookups</SectionHeading>}
            </FirstScreenList>
        </PageFrame>
    );
}
