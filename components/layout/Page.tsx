import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewInstance } from 'react-native';

import PageFrame, { type PageFrameProps } from '@/components/layout/PageFrame';
import { KEYBOARD_BEHAVIOUR } from '@/components/ui/scrolling';
import { useReturnToTop } from '@/hooks/navigation/useReturnToTop';

interface PageProps extends PageFrameProps {
    /** The page returns to its top whenever this changes. */
    topKey?: unknown;
}

const jump = (page: ScrollViewInstance): void => page.scrollTo({ y: 0, animated: false });

export default function Page({ title, topKey, children }: PageProps): ReactNode {
    const ref = useReturnToTop<ScrollViewInstance>(topKey, jump);
    return (
        <PageFrame title={title}>
            <ScrollView ref={ref} {...KEYBOARD_BEHAVIOUR} contentContainerClassName="gap-3 px-4 py-3">
                {children}
            </ScrollView>
        </PageFrame>
    );
}
