import type { ReactNode } from 'react';

import Chip from '@/components/ui/Chip';
import ChipCloud from '@/components/ui/ChipCloud';
import type { ChoiceProps } from '@/components/ui/Segments';

export default function ChipChoice<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
    return (
        <ChipCloud role="radiogroup" aria-label={label}>
            {options.map((option) => (
                <Chip
                    key={option.label}
                    label={option.label}
                    role="radio"
                    aria-checked={option.value === value}
                    look={option.value === value ? 'chosen' : 'plain'}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </ChipCloud>
    );
}
