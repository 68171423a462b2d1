import type { ReactNode } from 'react';

import SourceLine from '@/components/lookup/SourceLine';
import Typography from '@/components/ui/Typography';
import type { FetchedRecord } from '@/types/record.types';

export default function RankingFooter({ record, url }: { record: FetchedRecord; url: string }): ReactNode {
    return (
        <>
            <SourceLine record={record} url={url} />
            <Typography variant="caption" tone="muted">
                Tag counts and comparisons are this app’s own, not YouTube’s.
            </Typography>
        </>
    );
}
