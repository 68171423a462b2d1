import type { ReactNode } from 'react';
import { View } from 'react-native';

import Card from '@/components/ui/Card';
import Glyph, { type GlyphName } from '@/components/ui/Glyph';
import Tappable from '@/components/ui/Tappable';
import Typography from '@/components/ui/Typography';

interface MenuCardProps {
    title: string;
    detail: string;
    icon: GlyphName;
    onPress: () => void;
}

export default function MenuCard({ title, detail, icon, onPress }: MenuCardProps): ReactNode {
    return (
        <Card
            role={undefined}
            accessible={false}
            tabIndex={-1}
            onPress={onPress}
            className="flex-row items-center gap-3 p-4"
        >
            <View className="h-11 w-11 items-center justify-center rounded-full bg-page">
                <Glyph name={icon} tone="link" />
            </View>
            <View className="flex-1">
                {/* The whole card takes a tap, but only the title is the button, so that its name is what it shows. */}
                <Tappable onPress={onPress} className="-my-2.5 py-2.5 active:opacity-70">
                    <Typography variant="heading">{title}</Typography>
                </Tappable>
                <Typography tone="muted">{detail}</Typography>
            </View>
            <Glyph name="chevron-forward-outline" tone="muted" size={18} />
        </Card>
    );
}
