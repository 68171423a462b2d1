import type { ReactNode } from 'react';
import { View } from 'react-native';

import Tappable from '@/components/ui/Tappable';
import Typography from '@/components/ui/Typography';

export interface ChoiceProps<Value> {
    label: string;
    options: readonly { value: Value; label: string }[];
    value: Value;
    onChange: (value: Value) => void;
}

/** Each segment is as wide as its label needs, and with large text they take a second line. */
export default function Segments<Value extends string>(props: ChoiceProps<Value> & { className?: string }): ReactNode {
    const { label, options, value, onChange, className = '' } = props;
    return (
        <View
            role="tablist"
            aria-label={label}
            className={`flex-row flex-wrap rounded-xl border border-line bg-card ${className}`}
        >
            {options.map((option) => {
                const isChosen = option.value === value;
                return (
                    <Tappable
                        key={option.value}
                        role="tab"
                        aria-selected={isChosen}
                        onPress={() => onChange(option.value)}
                        className="min-h-11 min-w-11 max-w-full grow p-0.5 active:opacity-60"
                    >
                        <View className={`grow justify-center rounded-[10px] px-1 ${isChosen ? 'bg-page' : ''}`}>
                            <Typography variant="label" tone={isChosen ? 'link' : 'muted'} className="text-center">
                                {option.label}
                            </Typography>
                        </View>
                    </Tappable>
                );
            })}
        </View>
    );
}
