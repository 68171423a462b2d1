import type { ReactNode } from 'react';

import TagsScreen from '@/app/tabs/TagsScreen';
import Page from '@/components/layout/Page';
import LabelButton from '@/components/ui/LabelButton';
import StatusView from '@/components/ui/StatusView';
import { LATE_PART_FAILED } from '@/data/notices';
import { useLatePart } from '@/hooks/ui/useLatePart.web';
import { latePart } from '@/lib/services/device/latePart.web';
import type { ScreenComponent, ScreenName } from '@/types/navigation.types';

// One chunk holds them all: Metro would put whatever separate chunks share into the first download.
export const lateScreens = latePart(() => import('@/app/laterScreens'));

function LateScreen(props: { route: { name: Exclude<ScreenName, 'Tags'> } }): ReactNode {
    const { part, hasFailed, retry } = useLatePart(lateScreens);
    const Loaded = part?.[props.route.name] as ScreenComponent | undefined;
    if (Loaded) return <Loaded {...props} />;
    return (
        hasFailed && (
            <Page>
                <StatusView isProblem icon="cloud-offline-outline" {...LATE_PART_FAILED}>
                    <LabelButton kind="main" label="Retry" onPress={retry} />
                </StatusView>
            </Page>
        )
    );
}

export const screenNamed = (name: ScreenName): ScreenComponent =>
    (name === 'Tags' ? TagsScreen : LateScreen) as ScreenComponent;
