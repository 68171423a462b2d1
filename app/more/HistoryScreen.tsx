import type { ReactNode } from 'react';
import { View } from 'react-native';

import ClearAllButton from '@/components/history/ClearAllButton';
import EstimateRow from '@/components/history/EstimateRow';
import UndoBar from '@/components/history/UndoBar';
import PageFrame from '@/components/layout/PageFrame';
import RowList from '@/components/layout/RowList';
import LabelButton from '@/components/ui/LabelButton';
import { deferredGestures } from '@/components/ui/deferredGestures';
import Notice from '@/components/ui/Notice';
import SectionHeading from '@/components/ui/SectionHeading';
import StatusView from '@/components/ui/StatusView';
import Typography from '@/components/ui/Typography';
import { useDeferred } from '@/hooks/ui/useDeferred';
import { useGoTo } from '@/hooks/navigation/useGoTo';
import { useHistory } from '@/hooks/history/useHistory';
import { showCountOf } from '@/lib/utils/figures';
import type { HistoryRow } from '@/lib/utils/historyRows';

export default function HistoryScreen(): ReactNode {
    const { rows, status, undoable, unreadableCount, readMore, remove, undo, clear } = useHistory();
    const Swipe = useDeferred(deferredGestures).part?.SwipeAway;
    const goTo = useGoTo();
    const lastDeleted = undoable.at(-1);

    const renderRow = (row: HistoryRow): ReactNode =>
        row.kind === 'day' ? (
            <SectionHeading className="pt-1">{row.heading}</SectionHeading>
        ) : (
            <EstimateRow calculation={row.calculation} onOpen={goTo.calculatorToEdit} onDelete={remove} Swipe={Swipe} />
        );

    return (
        <PageFrame title="History">
            <RowList rows={rows} renderRow={renderRow} onEndReached={readMore}>
                {status === 'failed' && (
                    <StatusView
                        isProblem
                        icon="alert-circle-outline"
                        title="Could not read your estimates"
                        advice="Nothing has been changed."
                    >
                        <LabelButton kind="main" label="Retry" onPress={readMore} />
                    </StatusView>
                )}
                {unreadableCount > 0 && (
                    <Notice
                        icon="alert-circle-outline"
                        title={`${showCountOf(unreadableCount, 'estimate')} could not be read`}
                        detail="Kept untouched on this device."
                    />
                )}
                {status === 'open' && !rows.length && (
                    <StatusView
                        icon="bookmark-outline"
                        title="No saved estimates yet"
                        advice="Estimates that you save appear here, by day."
                    >
                        <LabelButton kind="main" label="Go to Calculator" onPress={goTo.calculator} />
                    </StatusView>
                )}
                {rows.length > 0 && (
                    <View className="-my-2 flex-row items-center justify-between">
                        <Typography variant="caption" tone="muted" className="flex-1">
                            Tap to edit, or swipe left to remove.
                        </Typography>
                        <ClearAllButton onConfirm={clear} />
                    </View>
                )}
            </RowList>
            {lastDeleted && <UndoBar deleted={lastDeleted} onUndo={undo} />}
        </PageFrame>
    );
}
