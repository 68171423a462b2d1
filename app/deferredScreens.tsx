import type { ComponentType, ReactNode } from 'react';

import Page from '@/components/layout/Page';
import LabelButton from '@/components/ui/LabelButton';
import { deferredGestures } from '@/components/ui/deferredGestures';
import StatusView from '@/components/ui/StatusView';
import { DEFERRED_PART_FAILED } from '@/data/notices';
import { useDeferred } from '@/hooks/ui/useDeferred';
import { defer } from '@/lib/services/device/deferred';

// One chunk holds them all: Metro would put whatever separate chunks share into the first download.
const laterScreens = defer(() => import('@/app/laterScreens'));

type LaterScreens = typeof import('@/app/laterScreens');

/** A screen whose code is fetched after the first screen is up, and run when it is first opened. */
export function deferredScreen(name: keyof LaterScreens): ComponentType {
    return function DeferredScreen(): ReactNode {
        const { part, hasFailed, retry } = useDeferred(laterScreens);
        const Loaded = part?.[name];
        if (Loaded) return <Loaded />;
        return (
            hasFailed && (
                <Page>
                    <StatusView isProblem icon="cloud-offline-outline" {...DEFERRED_PART_FAILED}>
                        <LabelButton kind="main" label="Retry" onPress={retry} />
                    </StatusView>
                </Page>
            )
        );
    };
}

/** Fetches every deferred part, so that it opens without a network. One that fails is tried again when needed. */
export async function fetchDeferredParts(): Promise<void> {
    await Promise.allSettled([laterScreens.load(), deferredGestures.load()]);
}
