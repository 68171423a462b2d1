import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import Page from '@/components/layout/Page';
import LookupIntro from '@/components/lookup/LookupIntro';
import LookupStatusView from '@/components/lookup/LookupStatusView';
import SourceLine from '@/components/lookup/SourceLine';
import VideoLinkHero from '@/components/lookup/VideoLinkHero';
import ThumbnailGrid from '@/components/thumbnails/ThumbnailGrid';
import LabelButton from '@/components/ui/LabelButton';
import Dialog from '@/components/ui/Dialog';
import SectionHeading from '@/components/ui/SectionHeading';
import Typography from '@/components/ui/Typography';
import { useArrival } from '@/hooks/navigation/useArrival';
import { useThumbnailActions } from '@/hooks/thumbnails/useThumbnailActions';
import { useThumbnails } from '@/hooks/thumbnails/useThumbnails';
import { openSystemSettings } from '@/lib/services/device/externalLinks';
import { shortUrl, watchUrl } from '@/lib/utils/videoLinks';
import type { MoreRoutes } from '@/types/navigation.types';

const EMPTY = {
    icon: 'images-outline',
    title: 'Every size of a thumbnail',
    advice: 'Paste a video link to share or save its pictures.',
} as const;

const PERMISSION_HELP = [
    'Creator Toolkit may not add to your photos. Allow that in Settings, then save again: you will not see another ad.',
];

export default function ThumbnailsScreen({ route }: NativeStackScreenProps<MoreRoutes, 'Thumbnails'>): ReactNode {
    const thumbnails = useThumbnails();
    const { field, lookup, video, sizes } = thumbnails;
    const actions = useThumbnailActions();
    useArrival(route.params, ({ videoId }) => field.enter(shortUrl(videoId)));

    return (
        <Page title="Thumbnails">
            <VideoLinkHero field={field} busy={lookup.isLoading} />
            <LookupStatusView status={lookup} />
            <LookupIntro typed={thumbnails} samples="videos" empty={EMPTY} />
            {video && sizes && (
                <>
                    <View>
                        <SectionHeading className="">{video.title}</SectionHeading>
                        <Typography variant="caption" tone="muted">
                            Saving plays a short ad first. Sharing does not.
                        </Typography>
                    </View>
                    <ThumbnailGrid videoId={video.videoId} sizes={sizes} actions={actions} />
                    <SourceLine record={video} url={watchUrl(video.videoId)} />
                </>
            )}
            {actions.isDenied && (
                <Dialog
                    title="Photos permission needed"
                    paragraphs={PERMISSION_HELP}
                    dismissLabel="Close"
                    onDismiss={actions.dismissDenied}
                >
                    <LabelButton kind="main" label="Open Settings" onPress={openSystemSettings} className="grow" />
                </Dialog>
            )}
        </Page>
    );
}
