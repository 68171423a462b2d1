import { useState } from 'react';

import { useMyTagsState, useToolkit } from '@/context/toolkit';
import { useAddToMyTags } from '@/hooks/myTags/useAddToMyTags';
import { useMyTagsChange } from '@/hooks/myTags/useMyTagsChange';
import { feedback } from '@/lib/services/device/feedback';
import type { MyTagsState } from '@/lib/stores/myTags';
import { toChoice, withChoices, withoutChoice } from '@/lib/utils/myTagsChanges';
import { tickedTags, type MyTagRow } from '@/lib/utils/myTagsRows';
import { parseTagList } from '@/lib/utils/typedTags';

export interface TagEntry {
    text: string;
    error?: string;
    change: (text: string) => void;
    submit: () => void;
}

export interface MyTagsList extends Pick<MyTagsState, 'status' | 'rows'> {
    ticked: string[];
    videoCount: number;
    channelCount: number;
    hasSamples: boolean;
    entry: TagEntry;
    toggle: (row: MyTagRow) => void;
    remove: (row: MyTagRow) => void;
    startOver: () => void;
    retry: () => void;
}

export function useMyTags(): MyTagsList {
    const { myTags } = useToolkit();
    const status = useMyTagsState((state) => state.status);
    const rows = useMyTagsState((state) => state.rows);
    const { videos, choices } = useMyTagsState(({ list }) => list);
    const change = useMyTagsChange();
    const { addTypedTags } = useAddToMyTags();
    const text = useMyTagsState(({ typed }) => typed);
    const [error, setError] = useState<string>();

    function type(typed: string): void {
        myTags.state.setState({ typed });
        setError(undefined);
    }

    async function submit(): Promise<void> {
        const parsed = parseTagList(text);
        if (!parsed.ok) return setError(parsed.message);
        if ((await addTypedTags(parsed.value)) && myTags.state.getState().typed === text) type('');
    }

    return {
        status,
        rows,
        ticked: tickedTags(rows),
        videoCount: videos.length,
        channelCount: new Set(videos.map(({ channelId }) => channelId)).size,
        hasSamples: [...videos, ...choices].some(({ sample }) => sample),
        entry: { text, error, change: type, submit: () => void submit() },
        toggle: (row) => void change((list) => withChoices(list, [{ ...toChoice(row), isTicked: !row.isTicked }])),
        remove: ({ tag }) =>
            void change(
                (list) => withoutChoice(list, tag),
                () => `Removed “${tag}”`,
            ),
        startOver: () => void myTags.clear().catch(() => feedback.failed('Could not empty My tags. Try again.')),
        retry: () => void myTags.open(),
    };
}
