import type { ReactNode } from 'react';
import { View } from 'react-native';

import ConfirmButton from '@/components/ui/ConfirmButton';
import LabelButton from '@/components/ui/LabelButton';
import Notice from '@/components/ui/Notice';
import StatusView from '@/components/ui/StatusView';
import Typography from '@/components/ui/Typography';
import type { MyTagsList } from '@/hooks/myTags/useMyTags';
import { showCountOf } from '@/lib/utils/figures';
import { isShared } from '@/lib/utils/tagCounts';

function describe({ rows, videoCount }: MyTagsList): string {
    if (!videoCount) return 'Add videos from Tags or Keywords to see what they share.';
    const source = `From ${showCountOf(videoCount, 'video')}.`;
    if (videoCount === 1) return `${source} Add more to see which tags they share.`;
    return rows.some((row) => isShared(row) && !row.isChannelName)
        ? `${source} Tags that channels share are ticked first. The counts are this app’s own.`
        : `${source} No two channels share a tag yet, so tick the ones you want.`;
}

/** What the list is made from, or why there is none. */
export default function MyTagsSummary({ list }: { list: MyTagsList }): ReactNode {
    if (list.status === 'unopened') return null;
    if (list.status === 'failed') {
        return (
            <StatusView
                isProblem
                icon="alert-circle-outline"
                title="Could not read My tags"
                advice="Nothing has been changed."
            >
                <LabelButton kind="main" label="Retry" onPress={list.retry} />
            </StatusView>
        );
    }
    if (!list.rows.length && !list.videoCount) {
        return (
            <StatusView
                icon="pricetags-outline"
                title="Build one list from many videos"
                advice="Tap Add to My tags on videos like yours, or on a search in Keywords. The tags that they share are ticked for you."
            />
        );
    }
    return (
        <>
            {list.hasSamples && <Notice icon="flask-outline" title="Sample data" />}
            <View className="flex-row flex-wrap items-center justify-end">
                <Typography variant="caption" tone="muted" className="min-w-40 flex-1">
                    {describe(list)}
                </Typography>
                <ConfirmButton
                    label="Start over"
                    question="Empty My tags?"
                    consequence="Its videos, and every tag that you ticked or typed, will go. This cannot be undone."
                    confirmLabel="Empty the list"
                    onConfirm={list.startOver}
                />
            </View>
        </>
    );
}
