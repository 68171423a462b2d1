import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import Card from '@/components/ui/Card';
import Glyph from '@/components/ui/Glyph';
import GlyphButton from '@/components/ui/GlyphButton';
import Meter from '@/components/ui/Meter';
import Typography from '@/components/ui/Typography';
import type { RankedVideo, TagListRow } from '@/lib/utils/rankedRows';

interface TagCountRowProps {
    row: TagListRow;
    onToggle: (key: string) => void;
    onCopy: (tag: string) => void;
    onOpenVideo: (video: RankedVideo) => void;
}

export default function TagCountRow({ row, onToggle, onCopy, onOpenVideo }: TagCountRowProps): ReactNode {
    const { count, usage, share, isOpen } = row;
    return (
        <Card testID="shared-tag-row" className="">
            <View className="flex-row">
                <Pressable
                    role="button"
                    aria-expanded={isOpen}
                    accessibilityHint="Shows its videos"
                    onPress={() => onToggle(count.key)}
                    className="flex-1 gap-1.5 py-3 pl-4 active:opacity-60"
                >
                    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
                        <Typography variant="label" className="shrink">
                            {count.tag}
                        </Typography>
                        <Typography variant="caption" tone="muted" className="shrink">
                            {usage}
                        </Typography>
                    </View>
                    <Meter share={share} faint={count.channelCount === 1} />
                </Pressable>
                <GlyphButton
                    label={`Copy ${count.tag}`}
                    icon="copy-outline"
                    onPress={() => onCopy(count.tag)}
                    className="mx-1"
                />
            </View>
            {isOpen &&
                count.videos.map((video) => (
                    <Pressable
                        key={video.videoId}
                        role="button"
                        testID="tag-video"
                        accessibilityHint="Opens its tags"
                        onPress={() => onOpenVideo(video)}
                        className="min-h-11 flex-row items-center gap-2 border-t border-line px-4 py-1.5 active:opacity-60"
                    >
                        <Typography variant="badge" tone="link" className="min-w-7">{`#${video.rank}`}</Typography>
                        <View className="flex-1">
                            <Typography numberOfLines={1}>{video.title}</Typography>
                            <Typography variant="caption" tone="muted" numberOfLines={1} className="text-left">
                                {video.channelTitle}
                            </Typography>
                        </View>
                        <Glyph name="chevron-forward-outline" tone="muted" size={16} />
                    </Pressable>
                ))}
        </Card>
    );
}
