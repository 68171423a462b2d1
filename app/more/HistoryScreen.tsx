import type { ReactNode } from 'react';
import { View } from 'react-native';

import EstimateRow from '@/components/history/EstimateRow';
import PageFrame from '@/components/layout/PageFrame';
import RowList from '@/components/layout/RowList';
import ConfirmButton from '@/components/ui/ConfirmButton';
import LabelButton from '@/components/ui/LabelButton';
import Notice from '@/components/ui/Notice';
import SectionHeading from '@/components/ui/SectionHeading';
import StatusView from '@/components/ui/StatusView';
import Typography from '@/components/ui/Typography';
import UndoBar from '@/components/ui/UndoBar';
import { useGoTo } from '@/hooks/navigation/useGoTo';
import { useHistory } from '@/hooks/history/useHistory';
import { showCountOf, showDollars } from '@/lib/utils/figures';
import type { HistoryRow } from '@/lib/utils/historyRows';

export default function HistoryScreen(): ReactNode {
    const { rows, today, status, undoable, unreadableCount, readMore, remove, undo, clear, exportAll } = useHistory();
    const goTo = useGoTo();
    const lastDeleted = undoable.at(-1);

    const renderRow = (row: HistoryRow): ReactNode =>
        row.kind === 'day' ? (
            <SectionHeading className="pt-1">{row.heading}</SectionHeading>
        ) : (
            <EstimateRow calculation={row.calculation} onOpen={goTo.calculatorToEdit} onDelete={remove} today={today} />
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
                    <View className="-my-2 flex-row flex-wrap items-center justify-end">
                        <Typography variant="caption" tone="muted" className="min-w-28 flex-1">
                            Tap to edit, or swipe left to remove.
                        </Typography>
                        <LabelButton kind="link" label="Export" onPress={exportAll} />
                        <ConfirmButton
                            label="Clear all"
                            question="Clear all estimates?"
                            consequence="Every estimate in this list will be deleted. This cannot be undone."
                            confirmLabel="Delete all"
                            onConfirm={clear}
                        />
                    </View>
                )}
            </RowList>
            <UndoBar
                icon="trash-outline"
                description={lastDeleted && `Deleted the ${showDollars(lastDeleted.revenue)} estimate`}
                onUndo={undo}
            />
        </PageFrame>
    );
}
