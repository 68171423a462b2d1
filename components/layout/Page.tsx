import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import PageFrame, { type PageFrameProps } from '@/components/layout/PageFrame';
import { KEYBOARD_BEHAVIOUR } from '@/components/ui/keyboardBehaviour';

export default function Page({ title, children }: PageFrameProps): ReactNode {
    return (
        <PageFrame title={title}>
            <ScrollView {...KEYBOARD_BEHAVIOUR} contentContainerClassName="gap-3 px-4 py-3">
                {children}
            </ScrollView>
        </PageFrame>
    );
}
