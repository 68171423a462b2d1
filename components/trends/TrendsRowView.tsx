import type { ReactNode } from 'react';

import ListRowView from '@/components/ranking/ListRowView';
import TagRowCard from '@/components/ranking/TagRowCard';
import CategoryMix from '@/components/trends/CategoryMix';
import TrendLine from '@/components/trends/TrendLine';
import type { RowActions } from '@/hooks/ranking/useRowActions';
import type { TrendsRow } from '@/lib/utils/trendLists';

export default function TrendsRowView({ row, actions }: { row: TrendsRow; actions: RowActions }): ReactNode {
    if (row.kind === 'mix') return <CategoryMix shares={row.shares} />;
    if (row.kind !== 'rising') return <ListRowView row={row} actions={actions} videoTestID="trend-row" />;
    return (
        <TagRowCard row={row} rank={row.rank} testID="rising-tag-row" actions={actions}>
            {row.points.length > 1 && <TrendLine points={row.points} />}
        </TagRowCard>
    );
}
