import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable } from 'react-native';

import InputBox from '@/components/form/InputBox';
import { deferredGestures } from '@/components/ui/deferredGestures';
import Dialog from '@/components/ui/Dialog';
import Glyph from '@/components/ui/Glyph';
import Typography from '@/components/ui/Typography';
import { DEFERRED_PART_FAILED } from '@/data/notices';
import { useDeferred } from '@/hooks/ui/useDeferred';
import { regionFlag, regionName } from '@/lib/utils/regions';
import { regionRows, type RegionRow } from '@/lib/utils/regionSearch';

export interface RegionSheetProps {
    title: string;
    chosen?: string;
    recent: readonly string[];
    /** A region that cannot be picked, as when comparing with itself. */
    except?: string;
    onPick: (code: string) => void;
    onClose: () => void;
}

export default function RegionSheet({ title, chosen, recent, except, onPick, onClose }: RegionSheetProps): ReactNode {
    const { part, hasFailed } = useDeferred(deferredGestures);
    const [query, setQuery] = useState('');
    if (hasFailed)
        return (
            <Dialog
                title={DEFERRED_PART_FAILED.title}
                paragraphs={[DEFERRED_PART_FAILED.advice]}
                dismissLabel="Close"
                onDismiss={onClose}
            />
        );
    if (!part) return null;
    const rows = regionRows(query, recent, except);

    function pick(code: string | undefined): void {
        if (!code) return;
        onClose();
        onPick(code);
    }

    const renderRow = ({ code, note }: RegionRow): ReactElement =>
        code ? (
            <Pressable
                role="button"
                aria-label={`${regionName(code)} ${code}`}
                accessibilityState={{ selected: code === chosen }}
                onPress={() => pick(code)}
                className={`min-h-12 flex-row items-center gap-3 rounded-xl px-3 active:opacity-60 ${code === chosen ? 'bg-card' : ''}`}
            >
                <Typography variant="title">{regionFlag(code)}</Typography>
                <Typography variant="heading" className="flex-1">
                    {regionName(code)}
                </Typography>
                {code === chosen && <Glyph name="checkmark-outline" tone="link" />}
                <Typography variant="badge" tone="muted">
                    {code}
                </Typography>
            </Pressable>
        ) : (
            <Typography variant="label" tone="muted" className="px-3 pb-1 pt-3">
                {note}
            </Typography>
        );

    const search = (
        <InputBox
            label="Search regions"
            placeholder="Search by name or code"
            enterKeyHint="search"
            value={query}
            onChangeText={setQuery}
            onSubmitEditing={() => pick(query.trim() ? rows[0]?.code : undefined)}
            leading={<Glyph name="search-outline" tone="muted" />}
        />
    );
    return <part.Sheet title={title} header={search} rows={rows} renderRow={renderRow} onClose={onClose} />;
}
