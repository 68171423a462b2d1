import type { ReactNode } from 'react';
import { View } from 'react-native';

import SectionHeading from '@/components/ui/SectionHeading';
import Typography from '@/components/ui/Typography';

interface ListHeadingProps {
    text: string;
    detail?: string;
    className?: string;
}

export default function ListHeading({ text, detail, className }: ListHeadingProps): ReactNode {
    return (
        <View className={className}>
            <SectionHeading>{text}</SectionHeading>
            {detail && (
                <Typography variant="caption" tone="muted">
                    {detail}
                </Typography>
            )}
        </View>
    );
}
