import type { ReactNode } from 'react';
import { View } from 'react-native';

import Card from '@/components/ui/Card';
import Glyph, { type GlyphName } from '@/components/ui/Glyph';
import Typography from '@/components/ui/Typography';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

interface StatusViewProps {
    icon: GlyphName;
    title: string;
    advice?: string;
    /** A problem is read out as it appears. */
    isProblem?: boolean;
    children?: ReactNode;
}

/** What stands in for content that is missing: an empty state or an error, and what to do next. */
export default function StatusView({ icon, title, advice, isProblem = false, children }: StatusViewProps): ReactNode {
    useAnnouncement(isProblem ? title : undefined);
    return (
        <Card className="items-center gap-3 px-4 py-6">
            <View className="h-14 w-14 items-center justify-center rounded-full bg-page">
                <Glyph name={icon} tone={isProblem ? 'danger' : 'link'} size={26} />
            </View>
            <View className="max-w-full gap-1" {...(isProblem && { role: 'alert', 'aria-live': 'polite' })}>
                <Typography variant="heading" className="text-center">
                    {title}
                </Typography>
                {advice && (
                    <Typography tone="muted" className="text-center">
                        {advice}
                    </Typography>
                )}
            </View>
            {children}
        </Card>
    );
}
