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
import type { TypedLookup } from '@/hooks/lookup/useTypedLookup';
import type { LookupStatus } from '@/types/lookup.types';

export interface LookupHeroProps {
    label: string;
    placeholder: string;
    icon: GlyphName;
    action: string;
    /** A field for links gets the link keypad and a Paste button. */
    inputMode: Extract<InputModeOptions, 'url' | 'text'>;
    typed: Pick<TypedLookup<unknown>, 'field' | 'lookupKey'> & { lookup: LookupStatus };
    /** Further buttons. */
    children?: ReactNode;
}

/** Where every typed lookup starts. Once there is a result it shrinks, so that the result gets the screen. */
export default function LookupHero({
    label,
    placeholder,
    icon,
    action,
    inputMode,
    typed,
    children,
}: LookupHeroProps): ReactNode {
    const { field, lookup, lookupKey } = typed;
    const isCompact = lookupKey !== undefined;
    const hasIcons = !children;
    return (
        <View className={isCompact ? '' : '-mb-2'}>
            <Hero gradient={!isCompact} isCompact={isCompact}>
                {!isCompact && (
                    <Typography role="heading" variant="title" tone="on-hero" className="max-w-[75%]">
                        {label}
                    </Typography>
                )}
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
                            icon={hasIcons ? 'clipboard-outline' : undefined}
                            onPress={field.paste}
                            className="grow"
                        />
                    )}
                    <LabelButton
                        kind={isCompact && children ? 'hero' : 'main'}
                        label={action}
                        icon={hasIcons ? 'search-outline' : undefined}
                        busy={hasIcons && lookup.isLoading}
                        onPress={field.submit}
                        className="grow"
                    />
                    {children}
                </View>
            </Hero>
            {!isCompact && <TermsLine />}
        </View>
    );
}
