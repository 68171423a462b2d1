import type { ReactNode } from 'react';

import GlyphButton from '@/components/ui/GlyphButton';
import { useMyTagsState } from '@/context/toolkit';
import { tagKey } from '@/lib/utils/tagCounts';

export default function AddTagButton({ tag, onAdd }: { tag: string; onAdd: (tag: string) => void }): ReactNode {
    const key = tagKey(tag);
    const isAdded = useMyTagsState(({ rows }) => rows.some((row) => row.isTicked && row.key === key));
    return (
        <GlyphButton
            label={`Add ${tag} to My tags`}
            hint={isAdded ? 'Already added' : undefined}
            icon={isAdded ? 'checkmark-circle-outline' : 'add-circle-outline'}
            tone={isAdded ? 'success' : 'link'}
            onPress={() => onAdd(tag)}
        />
    );
}
