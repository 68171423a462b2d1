import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import Tappable from '@/components/ui/Tappable';

const CARD = 'rounded-2xl border border-line bg-card';

interface CardProps extends ViewProps {
    onPress?: () => void;
}

export default function Card({ className = 'gap-3 p-4', onPress, ...view }: CardProps): ReactNode {
    if (!onPress) return <View {...view} className={`${CARD} ${className}`} />;
    return <Tappable {...view} onPress={onPress} className={`${CARD} active:opacity-70 ${className}`} />;
}
