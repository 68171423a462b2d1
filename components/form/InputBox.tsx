import { useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useFontStyle, usePalette, useScheme } from '@/context/look';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
    label: string;
    isInvalid?: boolean;
    leading?: ReactNode;
    trailing?: ReactNode;
}

/** The bordered box of every text field. */
export default function InputBox({
    label,
    isInvalid = false,
    leading,
    trailing,
    onBlur,
    ...input
}: InputBoxProps): ReactNode {
    const [hasFocus, setHasFocus] = useState(false);
    const palette = usePalette();
    const colour = isInvalid ? 'border-danger' : hasFocus ? 'border-link' : 'border-outline';
    const lines = input.multiline ? 'max-h-32 py-3 web:[field-sizing:content]' : 'py-2';
    return (
        <View className="min-h-12 flex-row items-center gap-2 rounded-xl bg-page pl-3">
            {/* The border is its own layer, so that thickening it on focus moves nothing. */}
            <View
                className={`pointer-events-none absolute inset-0 rounded-xl ${colour} ${hasFocus ? 'border-2' : 'border'}`}
            />
            {leading}
            <TextInput
                autoCapitalize="none"
                autoCorrect={false}
                autoComplete="off"
                // This is also what gives an iOS number pad its Done key.
                enterKeyHint="done"
                {...input}
                aria-label={label}
                aria-invalid={isInvalid}
                keyboardAppearance={useScheme()}
                placeholderTextColor={palette.muted}
                onFocus={() => setHasFocus(true)}
                onBlur={(event) => {
                    setHasFocus(false);
                    onBlur?.(event);
                }}
                className={`min-h-12 min-w-0 flex-1 pl-0 pr-2 text-[16px] text-ink web:outline-none ${lines}`}
                // One font throughout: a change while typing breaks the composing of Japanese, Korean and Chinese on iOS.
                style={useFontStyle('regular')}
            />
            {trailing}
        </View>
    );
}
