import type { ReactNode } from 'react';
import { View } from 'react-native';

import FieldError from '@/components/form/FieldError';
import InputBox, { type InputBoxProps } from '@/components/form/InputBox';
import Typography from '@/components/ui/Typography';

interface LabelledFieldProps extends InputBoxProps {
    hint?: string;
    error?: string;
    echo?: string;
}

export default function LabelledField({ hint, error, echo, ...input }: LabelledFieldProps): ReactNode {
    return (
        <View className="gap-1.5">
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
                <Typography variant="label">{input.label}</Typography>
                {hint && (
                    <Typography variant="caption" tone="muted">
                        {hint}
                    </Typography>
                )}
            </View>
            <InputBox {...input} accessibilityHint={hint} isInvalid={error !== undefined} />
            {echo && (
                <Typography testID="field-echo" variant="caption" tone="muted">
                    {echo}
                </Typography>
            )}
            {error && <FieldError message={error} />}
        </View>
    );
}
