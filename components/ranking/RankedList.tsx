import type { ReactNode } from 'react';

import RowList, { type RowListProps } from '@/components/layout/RowList';
import RankedRow from '@/components/ranking/RankedRow';
import TagCountRow from '@/components/ranking/TagCountRow';
import SectionHeading from '@/components/ui/SectionHeading';
import type { ListRow, RankedVideo } from '@/lib/utils/rankedRows';

interface RankedListProps extends Omit<RowListProps<ListRow>, 'renderRow'> {
    videoTestID: string;
    onOpenVideo: (video: RankedVideo) => void;
    onToggleTag: (key: string) => void;
    onCopyTag: (tag: string) => void;
}

/** Ranked videos and counted tags, as Trends and Keywords both list them. */
export default function RankedList({
    videoTestID,
    onOpenVideo,
    onToggleTag,
    onCopyTag,
    ...list
}: RankedListProps): ReactNode {
    const renderRow = (row: ListRow): ReactNode => {
        if (row.kind === 'heading') return <SectionHeading>{row.text}</SectionHeading>;
        if (row.kind === 'tag')
            return <TagCountRow row={row} onToggle={onToggleTag} onCopy={onCopyTag} onOpenVideo={onOpenVideo} />;
        return (
            <RankedRow video={row.video} move={row.move} note={row.note} testID={videoTestID} onOpen={onOpenVideo} />
        );
    };
    return <RowList {...list} renderRow={renderRow} />;
}
