import type { ReactNode } from 'react';

import RankedRow from '@/components/ranking/RankedRow';
import TagCountRow from '@/components/ranking/TagCountRow';
import SectionHeading from '@/components/ui/SectionHeading';
import type { ListRow, RankedVideo } from '@/lib/utils/rankedRows';

interface ListRowViewProps {
    row: ListRow;
    videoTestID: string;
    onOpenVideo: (video: RankedVideo) => void;
    onToggleTag: (key: string) => void;
    onCopyTag: (tag: string) => void;
}

export default function ListRowView({
    row,
    videoTestID,
    onOpenVideo,
    onToggleTag,
    onCopyTag,
}: ListRowViewProps): ReactNode {
    switch (row.kind) {
        case 'heading':
            return <SectionHeading>{row.text}</SectionHeading>;
        case 'video':
            return (
                <RankedRow
                    video={row.video}
                    move={row.move}
                    note={row.note}
                    testID={videoTestID}
                    onOpen={onOpenVideo}
                />
            );
        case 'tag':
            return <TagCountRow row={row} onToggle={onToggleTag} onCopy={onCopyTag} onOpenVideo={onOpenVideo} />;
    }
}
