import type { ReactNode } from 'react';
import { View } from 'react-native';

import Card from '@/components/ui/Card';
import { SwipeAway } from '@/components/ui/gestures';
import GlyphButton from '@/components/ui/GlyphButton';
import Tappable from '@/components/ui/Tappable';
import Typography from '@/components/ui/Typography';
import { showMoment } from '@/lib/utils/dates';
import { showCountOf, showDollars } from '@/lib/utils/figures';
import type { Calculation } from '@/types/calculation.types';

interface EstimateRowProps {
    calculation: Calculation;
    onOpen: (calculation: Calculation) => void;
    onDelete: (calculation: Calculation) => Promise<void>;
    today: number;
}

export default function EstimateRow({ calculation, onOpen, onDelete, today }: EstimateRowProps): ReactNode {
    const { id, label = 'Unlabelled estimate', views, rpm, revenue, createdAt, updatedAt } = calculation;
    const remove = (): Promise<void> => onDelete(calculation);
    return (
        <SwipeAway key={id} onSwiped={remove}>
            <Card testID="history-row" className="flex-row items-stretch">
                <Tappable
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
                    {updatedAt !== createdAt && (
                        <Typography
                            variant="caption"
                            tone="muted"
                        >{`Edited ${showMoment(updatedAt, today)}`}</Typography>
                    )}
                </Tappable>
                <GlyphButton label="Delete" hint={label} icon="trash-outline" onPress={remove} className="mx-1" />
            </Card>
        </SwipeAway>
    );
}
