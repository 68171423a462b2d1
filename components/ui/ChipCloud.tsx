import type { ReactNode } from 'react';
import { View } from 'react-native';

export default function ChipCloud({ children }: { children: ReactNode }): ReactNode {
    return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
}
