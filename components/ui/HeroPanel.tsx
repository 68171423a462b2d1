import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** The lighter inset that holds a hero's figure. */
export default function HeroPanel({ className = '', ...view }: ViewProps): ReactNode {
    return <View {...view} className={`rounded-2xl border border-on-hero/20 bg-on-hero/15 ${className}`} />;
}
