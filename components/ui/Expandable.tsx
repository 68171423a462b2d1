import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import Glyph from '@/components/ui/Glyph';
import Tappable from '@/components/ui/Tappable';
import Typography from '@/components/ui/Typography';

/** Far more than two lines hold, so a long text is not laid out whole only to be clipped. */
const PREVIEW_LENGTH = 400;

interface ExpandableProps {
    title: string;
    text: string;
}

export default function Expandable({ title, text }: ExpandableProps): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <View>
            <Tappable
                aria-expanded={isOpen}
                onPress={() => setIsOpen(!isOpen)}
                className="min-h-11 flex-row items-center justify-between active:opacity-60"
            >
                <Typography variant="heading">{title}</Typography>
                <Glyph name={isOpen ? 'chevron-up-outline' : 'chevron-down-outline'} tone="muted" />
            </Tappable>
            <Typography tone={isOpen ? 'ink' : 'muted'} selectable={isOpen} numberOfLines={isOpen ? undefined : 2}>
                {isOpen ? text : text.slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ')}
            </Typography>
        </View>
    );
}
