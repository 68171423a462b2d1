import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export default function ChipCloud(view: ViewProps): ReactNode {
    return <View {...view} className="flex-row flex-wrap gap-x-2" />;
}
