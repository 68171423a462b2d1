import type { ReactNode } from 'react';
import { View } from 'react-native';

import Card from '@/components/ui/Card';
import Typography from '@/components/ui/Typography';
import type { CategoryShare } from '@/lib/utils/charts';

const fillOf = ({ name }: CategoryShare, position: number): string =>
    (name !== 'Other' && ['bg-orange', 'bg-ink', 'bg-success'][position]) || 'bg-outline';

export default function CategoryMix({ shares }: { shares: readonly CategoryShare[] }): ReactNode {
    return (
        <Card testID="category-mix" className="gap-2 px-4 py-3">
            <Typography role="heading" variant="label">
                Mix of categories
            </Typography>
            <View className="h-3 flex-row gap-0.5 overflow-hidden rounded-full">
                {shares.map((share, position) => (
                    <View key={share.name} className={fillOf(share, position)} style={{ flexGrow: share.count }} />
                ))}
            </View>
            <View className="flex-row flex-wrap gap-x-3 gap-y-1">
                {shares.map((share, position) => (
                    <View key={share.name} className="flex-row items-center gap-1">
                        <View className={`h-2.5 w-2.5 rounded-full ${fillOf(share, position)}`} />
                        <Typography variant="caption" tone="muted">{`${share.name} ${share.count}`}</Typography>
                    </View>
                ))}
            </View>
        </Card>
    );
}
