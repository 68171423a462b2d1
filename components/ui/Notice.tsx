import type { ReactNode } from 'react';
import { View } from 'react-native';

import Glyph, { type GlyphName } from '@/components/ui/Glyph';
import Typography from '@/components/ui/Typography';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

interface NoticeProps {
    icon: GlyphName;
    title: string;
    detail?: string;
    children?: ReactNode;
}

/** A strip that qualifies the content beside it, with room for one action. */
export default function Notice({ icon, title, detail, children }: NoticeProps): ReactNode {
    useAnnouncement(detail ? `${title} ${detail}` : title);
    return (
        <View className="min-h-9 flex-row items-center gap-2 rounded-xl border border-orange/40 bg-orange/10 px-3">
            <Glyph name={icon} tone="link" size={18} />
            <View role="status" aria-live="polite" className="flex-1 py-2">
                <Typography variant="label">{title}</Typography>
                {detail && <Typography variant="caption">{detail}</Typography>}
            </View>
            {children}
        </View>
    );
}
