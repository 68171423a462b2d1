import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import Card from '@/components/ui/Card';
import GlyphButton from '@/components/ui/GlyphButton';
import type { SwipeAway } from '@/components/ui/gestureParts';
import Typography from '@/components/ui/Typography';
import { showCountOf, showDollars } from '@/lib/utils/figures';
import type { Calculation } from '@/types/calculation.types';

interface EstimateRowProps {
    calculation: Calculation;
    onOpen: (calculation: Calculation) => void;
    onDelete: (calculation: Calculation) => Promise<void>;
    /** Absent until the gesture libraries have loaded. The row works without them. */
    Swipe?: typeof SwipeAway;
}

export default function EstimateRow({ calculation, onOpen, onDelete, Swipe }: EstimateRowProps): ReactNode {
    const { id, label = 'Unlabelled estimate', views, rpm, revenue } = calculation;
    const remove = (): Promise<void> => onDelete(calculation);
    const row = (
        <Card testID="history-row" className="flex-row items-stretch">
            <Pressable
                role="button"
                accessibilityHint="Opens it in the calculator"
                onPress={() => onOpen(calculation)}
                className="flex-1 gap-0.5 py-3 pl-4 active:opacity-60"
            >
                <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
                    <Typography variant="label" numberOfLines={2} className="max-w-full">
                        {label}
                    </Typography>
                    <Typography variant="heading" tone="success" className="max-w-full">
                        {showDollars(revenue)}
                    </Typography>
                </View>
                <Typography
                    variant="caption"
                    tone="muted"
                >{`${showCountOf(views, 'view')} · RPM ${showDollars(rpm)}`}</Typography>
            </Pressable>
            <GlyphButton label="Delete" hint={label} icon="trash-outline" onPress={remove} className="mx-1" />
        </Card>
    );
    return Swipe ? (
        <Swipe key={id} onSwiped={remove}>
            {row}
        </Swipe>
    ) : (
        row
    );
}
