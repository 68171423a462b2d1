import type { ReactNode } from 'react';
import { View, type InputModeOptions } from 'react-native';

import FieldError from '@/components/form/FieldError';
import InputBox from '@/components/form/InputBox';
import TermsLine from '@/components/lookup/TermsLine';
import LabelButton from '@/components/ui/LabelButton';
import Glyph, { type GlyphName } from '@/components/ui/Glyph';
import GlyphButton from '@/components/ui/GlyphButton';
import Hero from '@/components/ui/Hero';
import Typography from '@/components/ui/Typography';
import type { LookupField } from '@/hooks/lookup/useTypedLookup';

interface LookupHeroProps {
    label: string;
    placeholder: string;
    icon: GlyphName;
    action: string;
    /** A field for links gets the link keypad and a Paste button. */
    inputMode: Extract<InputModeOptions, 'url' | 'text'>;
    field: LookupField;
    busy: boolean;
}

/** Where every typed lookup starts. */
export default function LookupHero({
    label,
    placeholder,
    icon,
    action,
    inputMode,
    field,
    busy,
}: LookupHeroProps): ReactNode {
    return (
        <View className="-mb-3">
            <Hero gradient>
                <Typography role="heading" variant="title" tone="on-hero" className="max-w-[75%]">
                    {label}
                </Typography>
                <InputBox
                    label={label}
                    placeholder={placeholder}
                    inputMode={inputMode}
                    enterKeyHint="search"
                    value={field.text}
                    isInvalid={field.error !== undefined}
                    onChangeText={field.change}
                    onSubmitEditing={field.submit}
                    leading={<Glyph name={icon} tone="muted" />}
                    trailing={
                        field.text !== '' && (
                            <GlyphButton label="Clear" icon="close-circle-outline" onPress={field.clear} />
                        )
                    }
                />
                {field.error && <FieldError message={field.error} className="rounded-xl bg-page p-3" />}
                <View className="flex-row flex-wrap gap-2">
                    {inputMode === 'url' && (
                        <LabelButton
                            kind="hero"
                            label="Paste"
                            icon="clipboard-outline"
                            onPress={field.paste}
                            className="grow"
                        />
                    )}
                    <LabelButton
                        kind="main"
                        label={action}
                        icon="search-outline"
                        busy={busy}
                        onPress={field.submit}
                        className="grow"
                    />
                </View>
            </Hero>
            <TermsLine />
        </View>
    );
}
