import type { ReactNode } from 'react';
import { View } from 'react-native';

import ChipChoice from '@/components/ui/ChipChoice';
import Segments from '@/components/ui/Segments';
import { CHARTED_CATEGORIES } from '@/data/categories';
import type { TrendsControls } from '@/hooks/trends/useTrends';

const CATEGORIES = [
    { value: undefined, label: 'Overall' },
    ...CHARTED_CATEGORIES.map(({ id, name }) => ({ value: id, label: name })),
];

const VIEWS = [
    { value: 'videos', label: 'Videos' },
    { value: 'tags', label: 'Shared tags' },
    { value: 'compare', label: 'Compare' },
] as const;

const LENGTHS = [
    { value: 'all', label: 'All' },
    { value: 'short', label: 'Up to 3 min' },
    { value: 'long', label: 'Longer' },
    { value: 'live', label: 'Live' },
] as const;

interface TrendsFiltersProps extends Pick<TrendsControls, 'view' | 'length'> {
    category?: string;
    onCategory: (id: string | undefined) => void;
    onAdjust: (change: Partial<TrendsControls>) => void;
}

export default function TrendsFilters({ category, view, length, onCategory, onAdjust }: TrendsFiltersProps): ReactNode {
    return (
        <View className="-my-2 gap-1">
            <ChipChoice label="Category" options={CATEGORIES} value={category} onChange={onCategory} />
            <Segments label="View" options={VIEWS} value={view} onChange={(next) => onAdjust({ view: next })} />
            <ChipChoice
                label="Length"
                options={LENGTHS}
                value={length}
                onChange={(next) => onAdjust({ length: next })}
            />
        </View>
    );
}
