import { cleanup, render } from '@testing-library/react-native';
import { Profiler } from 'react';

import Root from '@/app/Root';
import { createLocalAnalytics, createLocalCrashReporter } from '@/lib/services/telemetry/telemetry';
import { createFaultyAds } from '@/testing/faultyAds';
import { noteCommit } from '@/testing/renderLog';
import { createStandInApi } from '@/testing/standInApi';
import { open, wait } from '@/testing/user';

/**
 * Starts the whole app on the stand-in backend and the local services, and opens a screen as a user would.
 * `backend` replaces some of the stand-in's records, and anything else replaces a service.
 */
export async function launchApp(screenName = 'Tags', { backend, ...replaced } = {}) {
    const services = {
        api: Object.assign(createStandInApi(), backend),
        ads: createFaultyAds(),
        analytics: createLocalAnalytics(),
        crashes: createLocalCrashReporter(),
        ...replaced,
    };

    async function start(firstScreen) {
        await render(
            <Profiler id="app" onRender={noteCommit}>
                <Root services={services} />
            </Profiler>,
        );
        await wait();
        if (firstScreen !== 'Tags') await open(firstScreen);
    }

    await start(screenName);
    return {
        ...services,
        /** Only what is in storage survives. The app stays closed for `closedForMs`. */
        async restart(firstScreen = 'Tags', closedForMs = 0) {
            await cleanup();
            jest.setSystemTime(Date.now() + closedForMs);
            await start(firstScreen);
        },
    };
}
