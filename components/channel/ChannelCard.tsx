import type { ReactNode } from 'react';
import { View } from 'react-native';

import Card from '@/components/ui/Card';
import Expandable from '@/components/ui/Expandable';
import Picture from '@/components/ui/Picture';
import Typography from '@/components/ui/Typography';
import { showDate } from '@/lib/utils/dates';
import { showCount } from '@/lib/utils/figures';
import type { ChannelLookup } from '@/types/channel.types';

export default function ChannelCard({ channel }: { channel: ChannelLookup }): ReactNode {
    const tiles = [
        { name: 'Subscribers', figure: channel.hiddenSubscribers ? 'hidden' : showCount(channel.subscriberCount) },
        { name: 'Total views', figure: showCount(channel.viewCount) },
        { name: 'Videos', figure: showCount(channel.videoCount) },
        { name: 'Created', figure: showDate(channel.publishedAt) },
    ];
    return (
        <Card>
            <View className="flex-row items-center gap-3">
                <Picture url={channel.avatarUrl} className="h-16 w-16 rounded-full" />
                <View className="flex-1">
                    <Typography role="heading" variant="title" selectable>
                        {channel.title}
                    </Typography>
                    {channel.handle && (
                        <Typography tone="muted" selectable>
                            {channel.handle}
                        </Typography>
                    )}
                </View>
            </View>
            <View className="flex-row flex-wrap gap-2">
                {tiles.map(({ name, figure }) => (
                    <View key={name} accessible className="min-w-[45%] grow rounded-xl border border-line bg-page p-3">
                        <Typography variant="caption" tone="muted">
                            {name}
                        </Typography>
                        <Typography variant="title">{figure}</Typography>
                    </View>
                ))}
            </View>
            {channel.description.trim() !== '' && (
                <Expandable key={channel.channelId} title="Description" text={channel.description} />
            )}
        </Card>
    );
}
