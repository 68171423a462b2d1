import type { ReactNode } from 'react';
import { View } from 'react-native';

import Card from '@/components/ui/Card';
import Glyph from '@/components/ui/Glyph';
import Picture from '@/components/ui/Picture';
import Typography from '@/components/ui/Typography';
import type { ShelfEntry } from '@/types/shelf.types';

interface RecentRowProps {
    entry: ShelfEntry;
    onOpen: (videoId: string) => void;
}

export default function RecentRow({ entry, onOpen }: RecentRowProps): ReactNode {
    return (
        <Card testID="recent-row" onPress={() => onOpen(entry.key)} className="flex-row items-center gap-3 p-3">
            <Picture url={entry.imageUrl} className="aspect-video w-20 rounded-lg" />
            <View className="flex-1">
                <Typography variant="label" numberOfLines={2}>
                    {entry.title}
                </Typography>
                <Typography variant="caption" tone="muted" numberOfLines={1}>
                    {entry.sample ? `Sample data · ${entry.subtitle}` : entry.subtitle}
                </Typography>
            </View>
            <Glyph name="chevron-forward-outline" tone="muted" size={18} />
        </Card>
    );
}
