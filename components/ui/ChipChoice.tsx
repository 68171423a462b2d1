import { useRef, type ReactNode } from 'react';
import { ScrollView, type LayoutChangeEvent, type ScrollViewInstance } from 'react-native';

import Chip from '@/components/ui/Chip';
import type { ChoiceProps } from '@/components/ui/Segments';

const PEEK = 64;

/** One choice from a row of chips that scrolls sideways, from edge to edge of the page. */
export default function ChipChoice<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
    const row = useRef<ScrollViewInstance>(null);
    // A remembered choice may lie far along the row.
    const reveal = (event: LayoutChangeEvent): void =>
        row.current?.scrollTo({ x: Math.max(0, event.nativeEvent.layout.x - PEEK), animated: false });

    return (
        <ScrollView
            ref={row}
            horizontal
            role="radiogroup"
            aria-label={label}
            showsHorizontalScrollIndicator={false}
            className="-mx-4 grow-0"
            contentContainerClassName="gap-2 px-4"
        >
            {options.map((option) => {
                const isChosen = option.value === value;
                return (
                    <Chip
                        key={option.label}
                        label={option.label}
                        role="radio"
                        aria-checked={isChosen}
                        look={isChosen ? 'chosen' : 'plain'}
                        onLayout={isChosen ? reveal : undefined}
                        onPress={() => onChange(option.value)}
                    />
                );
            })}
        </ScrollView>
    );
}
