import type { ReactNode } from 'react';
import { View } from 'react-native';

import Glyph from '@/components/ui/Glyph';
import Typography from '@/components/ui/Typography';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

export default function FieldError({ message, className = '' }: { message: string; className?: string }): ReactNode {
    useAnnouncement(message);
    return (
        <View role="alert" aria-live="polite" className={`flex-row gap-1.5 ${className}`}>
            <Glyph name="alert-circle-outline" tone="danger" />
            <Typography testID="field-error" tone="danger" className="flex-1">
                {message}
            </Typography>
        </View>
    );
}
