import { useState, type ReactElement, type ReactNode } from 'react';

import InputBox from '@/components/form/InputBox';
import { Sheet } from '@/components/ui/gestures';
import Glyph from '@/components/ui/Glyph';
import SheetOption from '@/components/ui/SheetOption';
import Typography from '@/components/ui/Typography';
import { regionFlag, regionName } from '@/lib/utils/regions';
import { isRegionSearch, regionRows, type RegionRow } from '@/lib/utils/regionSearch';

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
    const [query, setQuery] = useState('');
    const rows = regionRows(query, recent, except);

    function pick(code: string | undefined): void {
        if (!code) return;
        onClose();
        onPick(code);
    }

    const renderRow = ({ code, note }: RegionRow): ReactElement =>
        code ? (
            <SheetOption
                aria-label={`${regionName(code)} ${code}`}
                accessibilityState={{ selected: code === chosen }}
                label={regionName(code)}
                emblem={regionFlag(code)}
                code={code}
                isChosen={code === chosen}
                onPress={() => pick(code)}
            />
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
            onSubmitEditing={() => pick(isRegionSearch(query) ? rows[0]?.code : undefined)}
            leading={<Glyph name="search-outline" tone="muted" />}
        />
    );
    return <Sheet title={title} header={search} rows={rows} renderRow={renderRow} onClose={onClose} />;
}
