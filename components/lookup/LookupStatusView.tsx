import type { ReactNode } from 'react';

import LabelButton from '@/components/ui/LabelButton';
import type { GlyphName } from '@/components/ui/Glyph';
import Notice from '@/components/ui/Notice';
import SkeletonRows from '@/components/ui/SkeletonRows';
import StatusView from '@/components/ui/StatusView';
import { FAILURE_COPY, failureTitle, savedCopyReason } from '@/data/lookupMessages';
import { showDate } from '@/lib/utils/dates';
import type { FailureKind, LookupStatus } from '@/types/lookup.types';

const ICONS: Partial<Record<FailureKind, GlyphName>> = {
    offline: 'cloud-offline-outline',
    unreachable: 'cloud-offline-outline',
    notFound: 'help-circle-outline',
    quota: 'hourglass-outline',
    paced: 'hourglass-outline',
    needsKey: 'key-outline',
};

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
                title={prefix + failureTitle(failure, subject)}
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
            {failure && savedCopyAt && (
                <Notice
                    icon={icon}
                    title={`${prefix}Showing a saved copy, ${showDate(savedCopyAt)}`}
                    detail={savedCopyReason(failure, subject)}
                >
                    <LabelButton kind="link" label="Retry" onPress={refresh} />
                </Notice>
            )}
            {isSample && !about && <Notice icon="flask-outline" title="Sample data" />}
        </>
    );
}
