import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import LabelButton from '@/components/ui/LabelButton';
import Card from '@/components/ui/Card';
import Overlay from '@/components/ui/Overlay';
import Typography from '@/components/ui/Typography';

interface DialogProps {
    title: string;
    paragraphs: readonly string[];
    dismissLabel: string;
    onDismiss: () => void;
    /** The dialog's own action, if it has one. */
    children?: ReactNode;
}

export default function Dialog({ title, paragraphs, dismissLabel, onDismiss, children }: DialogProps): ReactNode {
    return (
        <Overlay label={title} onDismiss={onDismiss}>
            <View className="flex-1 items-center justify-center bg-scrim/60 px-4 py-16">
                <Card className="max-h-full w-full max-w-md gap-3 p-5">
                    <Typography role="heading" variant="title">
                        {title}
                    </Typography>
                    <ScrollView tabIndex={0} className="grow-0" contentContainerClassName="gap-2">
                        {paragraphs.map((paragraph) => (
                            <Typography key={paragraph}>{paragraph}</Typography>
                        ))}
                    </ScrollView>
                    <View className="flex-row flex-wrap gap-2 pt-1">
                        <LabelButton label={dismissLabel} onPress={onDismiss} className="grow" />
                        {children}
                    </View>
                </Card>
            </View>
        </Overlay>
    );
}
