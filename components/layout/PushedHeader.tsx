import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import Card from '@/components/ui/Card';
import GlyphButton from '@/components/ui/GlyphButton';
import Typography from '@/components/ui/Typography';

export default function PushedHeader({ title }: { title: string }): ReactNode {
    const navigation = useNavigation();
    return (
        <Card className="mx-4 mt-3 flex-row items-center p-1">
            <GlyphButton label="Back" icon="arrow-back-outline" tone="ink" onPress={() => navigation.goBack()} />
            <Typography role="heading" variant="heading" className="mr-11 flex-1 text-center">
                {title}
            </Typography>
        </Card>
    );
}
