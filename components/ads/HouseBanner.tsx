import type { ReactNode } from 'react';
import { View } from 'react-native';

import AdLabel from '@/components/ads/AdLabel';
import Typography from '@/components/ui/Typography';

export default function HouseBanner(): ReactNode {
    return (
        <View
            testID="ad-banner"
            className="min-h-[50px] flex-row items-center justify-center gap-2 border-t border-line bg-card px-4"
        >
            <AdLabel />
            <Typography variant="caption" tone="muted" numberOfLines={2} className="shrink">
                Creator Toolkit is free, with no account. Tell a friend.
            </Typography>
        </View>
    );
}
