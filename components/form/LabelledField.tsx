import type { ReactNode } from 'react';
import { View } from 'react-native';

import FieldError from '@/components/form/FieldError';
import InputBox, { type InputBoxProps } from '@/components/form/InputBox';
import Typography from '@/components/ui/Typography';

interface LabelledFieldProps extends InputBoxProps {
    hint?: string;
    error?: string;
}

export default function LabelledField({ hint, error, ...input }: LabelledFieldProps): ReactNode {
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
            {error && <FieldError message={error} />}
        </View>
    );
}
