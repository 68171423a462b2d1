import type { ReactNode } from 'react';
import { View } from 'react-native';

import Card from '@/components/ui/Card';

export default function SkeletonRows({ count }: { count: number }): ReactNode {
    return (
        <View accessible role="progressbar" aria-label="Loading" className="gap-2">
            {Array.from({ length: count }, (_, index) => (
                <Card key={index} className="flex-row items-center gap-3 p-3">
                    <View className="aspect-video w-28 rounded-xl bg-outline/20" />
                    <View className="flex-1 gap-2">
                        <View className="h-3 rounded-full bg-outline/20" />
                        <View className="h-3 w-2/3 rounded-full bg-outline/20" />
                        <View className="h-3 w-1/3 rounded-full bg-outline/20" />
                    </View>
                </Card>
            ))}
        </View>
    );
}
