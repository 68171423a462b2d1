import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { useFontStyle, type FontWeight } from '@/context/look';

const VARIANTS = {
    figure: { size: 'text-3xl', weight: 'heavy' },
    title: { size: 'text-lg', weight: 'heavy' },
    heading: { size: 'text-base', weight: 'bold' },
    label: { size: 'text-sm', weight: 'bold' },
    body: { size: 'text-sm', weight: 'regular' },
    badge: { size: 'text-xs', weight: 'bold' },
    caption: { size: 'text-xs', weight: 'regular' },
} satisfies Record<string, { size: string; weight: FontWeight }>;

const TONES = {
    ink: 'text-ink',
    muted: 'text-muted',
    link: 'text-link',
    success: 'text-success',
    danger: 'text-danger',
    'on-hero': 'text-on-hero',
    'on-orange': 'text-on-orange',
};

export type Tone = keyof typeof TONES;

interface TypographyProps extends Omit<TextProps, 'style'> {
    variant?: keyof typeof VARIANTS;
    tone?: Tone;
}

export default function Typography({
    variant = 'body',
    tone = 'ink',
    className = '',
    ...text
}: TypographyProps): ReactNode {
    const { size, weight } = VARIANTS[variant];
    return <Text {...text} className={`${size} ${TONES[tone]} ${className}`} style={useFontStyle(weight)} />;
}
