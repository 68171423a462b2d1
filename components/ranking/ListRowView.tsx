import type { ReactNode } from 'react';

import ListHeading from '@/components/ranking/ListHeading';
import RankedRow from '@/components/ranking/RankedRow';
import TagRowCard from '@/components/ranking/TagRowCard';
import Meter from '@/components/ui/Meter';
import type { RowActions } from '@/hooks/ranking/useRowActions';
import type { ListRow } from '@/lib/utils/rankedRows';

interface ListRowViewProps {
    row: ListRow;
    actions: RowActions;
    videoTestID: string;
    showsWholeTitles?: boolean;
}

/** A ranked video, a counted tag or a heading, as Trends and Keywords both list them. */
export default function ListRowView({ row, actions, videoTestID, showsWholeTitles }: ListRowViewProps): ReactNode {
    if (row.kind === 'heading') return <ListHeading text={row.text} detail={row.detail} />;
    if (row.kind === 'video') {
        return (
            <RankedRow row={row} testID={videoTestID} showsWholeTitle={showsWholeTitles} onOpen={actions.openVideo} />
        );
    }
    return (
        <TagRowCard row={row} testID="shared-tag-row" actions={actions}>
            {row.shares.map((share, position) => (
                <Meter key={position} share={share} fill={row.isFaint ? 'faint' : 'orange'} />
            ))}
        </TagRowCard>
    );
}
