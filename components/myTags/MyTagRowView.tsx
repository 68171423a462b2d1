import type { ReactNode } from 'react';
import { View } from 'react-native';

import Card from '@/components/ui/Card';
import Glyph from '@/components/ui/Glyph';
import GlyphButton from '@/components/ui/GlyphButton';
import Tappable from '@/components/ui/Tappable';
import Typography from '@/components/ui/Typography';
import { showCountOf } from '@/lib/utils/figures';
import type { MyTagRow } from '@/lib/utils/myTagsRows';

const WITHOUT_EVIDENCE = { typed: 'Typed by you', trends: 'From Trends', video: 'From an earlier video' };

interface MyTagRowViewProps {
    row: MyTagRow;
    /** How many channels the list draws on. */
    channelCount: number;
    onToggle: (row: MyTagRow) => void;
    onRemove: (row: MyTagRow) => void;
}

export default function MyTagRowView({ row, channelCount, onToggle, onRemove }: MyTagRowViewProps): ReactNode {
    const evidence = row.channelCount
        ? `${row.channelCount} of ${showCountOf(channelCount, 'channel')}`
        : WITHOUT_EVIDENCE[row.origin];
    return (
        <Card className="flex-row">
            <Tappable
                testID="my-tag"
                role="checkbox"
                aria-checked={row.isTicked}
                onPress={() => onToggle(row)}
                className="min-h-11 flex-1 flex-row items-center gap-3 px-3 py-2 active:opacity-60"
            >
                <View
                    className={`h-6 w-6 items-center justify-center rounded-md border-2 ${row.isTicked ? 'border-orange bg-orange' : 'border-outline'}`}
                >
                    {row.isTicked && <Glyph name="checkmark-outline" tone="on-orange" size={18} />}
                </View>
                <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-3">
                    <Typography variant="label" className="max-w-full">
                        {row.tag}
                    </Typography>
                    <Typography variant="caption" tone="muted" className="max-w-full">
                        {evidence}
                    </Typography>
                </View>
            </Tappable>
            {!row.channelCount && (
                <GlyphButton label={`Remove ${row.tag}`} icon="close-outline" onPress={() => onRemove(row)} />
            )}
        </Card>
    );
}
