import type { ReactNode } from 'react';
import { View } from 'react-native';

import AddTagButton from '@/components/myTags/AddTagButton';
import RankBadge from '@/components/ranking/RankBadge';
import TagVideoRow from '@/components/ranking/TagVideoRow';
import Card from '@/components/ui/Card';
import GlyphButton from '@/components/ui/GlyphButton';
import Tappable from '@/components/ui/Tappable';
import Typography from '@/components/ui/Typography';
import type { RowActions } from '@/hooks/ranking/useRowActions';
import type { TagListRow } from '@/lib/utils/rankedRows';

interface TagRowCardProps {
    row: Pick<TagListRow, 'key' | 'tag' | 'usage' | 'videos'>;
    rank?: number;
    testID: string;
    actions: RowActions;
    /** The picture of its counts. */
    children: ReactNode;
}

/** A counted tag, which opens to its videos. */
export default function TagRowCard({ row, rank, testID, actions, children }: TagRowCardProps): ReactNode {
    const { key, tag, usage, videos } = row;
    const isOpen = actions.open.keys.includes(key);
    return (
        <Card testID={testID} className="">
            <View className="flex-row pr-1">
                {rank && (
                    <View className="-mr-2 justify-center pl-2">
                        <RankBadge rank={rank} />
                    </View>
                )}
                <Tappable
                    aria-expanded={isOpen}
                    accessibilityHint="Shows its videos"
                    onPress={() => actions.open.toggle(key)}
                    className="flex-1 gap-1.5 py-2.5 pl-4 pr-1 active:opacity-60"
                >
                    <View>
                        <Typography variant="label" className="text-left">
                            {tag}
                        </Typography>
                        <Typography variant="caption" tone="muted">
                            {usage}
                        </Typography>
                    </View>
                    {children}
                </Tappable>
                <GlyphButton label={`Copy ${tag}`} icon="copy-outline" onPress={() => actions.copyTag(tag)} />
                {actions.addTag && <AddTagButton tag={tag} onAdd={actions.addTag} />}
            </View>
            {isOpen &&
                videos.map((video) => (
                    <TagVideoRow key={`${video.place} ${video.videoId}`} video={video} onOpen={actions.openVideo} />
                ))}
        </Card>
    );
}
