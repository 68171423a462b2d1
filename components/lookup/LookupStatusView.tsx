import type { ReactNode } from 'react';

import LabelButton from '@/components/ui/LabelButton';
import type { GlyphName } from '@/components/ui/Glyph';
import Notice from '@/components/ui/Notice';
import SkeletonRows from '@/components/ui/SkeletonRows';
import StatusView from '@/components/ui/StatusView';
import { FAILURE_COPY, OFFLINE_WITH_DATA } from '@/data/lookupMessages';
import { showDate } from '@/lib/utils/dates';
import type { FailureKind, LookupStatus, LookupSubject } from '@/types/lookup.types';

const ICONS: Partial<Record<FailureKind, GlyphName>> = {
    offline: 'cloud-offline-outline',
    unreachable: 'cloud-offline-outline',
    notFound: 'help-circle-outline',
    quota: 'hourglass-outline',
    needsKey: 'key-outline',
};

function titleOf(failure: FailureKind, subject: LookupSubject): string {
    const { title } = FAILURE_COPY[failure];
    return typeof title === 'string' ? title : title[subject];
}

interface LookupStatusViewProps {
    status: LookupStatus;
    skeletonRows?: number;
    /** Names the lookup where a screen shows two. */
    about?: string;
}

/** Everything that a lookup shows besides its record: loading, a failure, a saved copy's date, the sample label. */
export default function LookupStatusView({ status, skeletonRows = 2, about }: LookupStatusViewProps): ReactNode {
    const { subject, failure, savedCopyAt, isLoading, isSample, refresh } = status;
    const prefix = about ? `${about}: ` : '';
    const icon = (failure && ICONS[failure]) ?? 'alert-circle-outline';

    if (isLoading) return <SkeletonRows count={skeletonRows} />;
    if (failure && !savedCopyAt) {
        return (
            <StatusView
                isProblem
                icon={icon}
                title={prefix + titleOf(failure, subject)}
                advice={FAILURE_COPY[failure].advice}
            >
                <LabelButton
                    kind={failure === 'notFound' ? 'plain' : 'main'}
                    label="Retry"
                    icon="refresh-outline"
                    onPress={refresh}
                />
            </StatusView>
        );
    }
    return (
        <>
            {savedCopyAt && (
                <Notice
                    icon={failure ? icon : 'time-outline'}
                    title={`${prefix}Showing a saved copy, ${showDate(savedCopyAt)}`}
                    detail={failure === 'offline' ? OFFLINE_WITH_DATA : failure && titleOf(failure, subject)}
                >
                    {failure && <LabelButton kind="link" label="Retry" onPress={refresh} />}
                </Notice>
            )}
            {isSample && !about && <Notice icon="flask-outline" title="Sample data" />}
        </>
    );
}
