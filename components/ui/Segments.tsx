import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import Typography from '@/components/ui/Typography';

export interface ChoiceProps<Value> {
    label: string;
    options: readonly { value: Value; label: string; figure?: number }[];
    value: Value;
    onChange: (value: Value) => void;
}

export default function Segments<Value extends string>({
    label,
    options,
    value,
    onChange,
}: ChoiceProps<Value>): ReactNode {
    return (
        <View role="tablist" aria-label={label} className="flex-row rounded-xl border border-line bg-card">
            {options.map((option) => {
                const isChosen = option.value === value;
                const tone = isChosen ? 'link' : 'muted';
                return (
                    <Pressable
                        key={option.label}
                        role="tab"
                        aria-selected={isChosen}
                        aria-label={option.figure === undefined ? option.label : `${option.label}: ${option.figure}`}
                        onPress={() => onChange(option.value)}
                        className="min-h-11 flex-1 p-1 active:opacity-60"
                    >
                        <View
                            className={`grow flex-col-reverse items-center justify-center rounded-lg p-1 ${isChosen ? 'bg-page' : ''}`}
                        >
                            <Typography variant="label" tone={tone} className="max-w-full text-center">
                                {option.label}
                            </Typography>
                            {option.figure !== undefined && (
                                <Typography variant="title" tone={tone}>
                                    {option.figure}
                                </Typography>
                            )}
                        </View>
                    </Pressable>
                );
            })}
        </View>
    );
}
