import type { ReactNode } from 'react';

import PageFrame from '@/components/layout/PageFrame';
import RowList from '@/components/layout/RowList';
import MyTagRowView from '@/components/myTags/MyTagRowView';
import MyTagsSummary from '@/components/myTags/MyTagsSummary';
import TagEntryField from '@/components/myTags/TagEntryField';
import ListHeading from '@/components/ranking/ListHeading';
import TagMeter from '@/components/tags/TagMeter';
import Card from '@/components/ui/Card';
import LabelButton from '@/components/ui/LabelButton';
import { CHANNEL_NAMES_REASON } from '@/data/notices';
import { useMyTags } from '@/hooks/myTags/useMyTags';
import { useCopy } from '@/hooks/ui/useCopy';
import type { MyTagRow } from '@/lib/utils/myTagsRows';

export default function MyTagsScreen(): ReactNode {
    const list = useMyTags();
    const { rows, ticked, channelCount, toggle, remove } = list;
    const { copyTags } = useCopy();
    const firstName = rows.find(({ isChannelName }) => isChannelName);

    const renderRow = (row: MyTagRow): ReactNode => (
        <>
            {row === firstName && <ListHeading text="Channel names" detail={CHANNEL_NAMES_REASON} className="pb-2" />}
            <MyTagRowView row={row} channelCount={channelCount} onToggle={toggle} onRemove={remove} />
        </>
    );

    return (
        <PageFrame title="My tags">
            <Card className="mx-4 mb-1 mt-2 gap-2 p-3">
                <TagMeter isLive tags={ticked} />
                <LabelButton
                    kind="main"
                    label="Copy my tags"
                    icon="copy-outline"
                    disabled={!ticked.length}
                    onPress={() => copyTags(ticked)}
                />
            </Card>
            <RowList rows={rows} renderRow={renderRow}>
                <TagEntryField entry={list.entry} />
                <MyTagsSummary list={list} />
            </RowList>
        </PageFrame>
    );
}
