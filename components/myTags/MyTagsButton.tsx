import type { ReactNode } from 'react';

import LabelButton from '@/components/ui/LabelButton';
import { useMyTagsState } from '@/context/toolkit';
import { useGoTo } from '@/hooks/navigation/useGoTo';
import { tickedTags } from '@/lib/utils/myTagsRows';

export default function MyTagsButton(): ReactNode {
    const count = useMyTagsState(({ rows }) => tickedTags(rows).length);
    const goTo = useGoTo();
    return (
        <LabelButton kind="hero" label={`My tags (${count})`} onPress={() => goTo.over('MyTags')} className="grow" />
    );
}
