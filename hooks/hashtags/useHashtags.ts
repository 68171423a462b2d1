import { useState } from 'react';

import { useToolkit } from '@/context/toolkit';
import { useTypedLookup, type TypedLookup } from '@/hooks/lookup/useTypedLookup';
import { parseHashtagKeyword } from '@/lib/utils/searchTerms';
import type { HashtagSet } from '@/types/hashtags.types';

export interface Hashtags extends TypedLookup<HashtagSet> {
    selected: string[];
    toggle: (hashtag: string) => void;
}

export function useHashtags(): Hashtags {
    const typed = useTypedLookup(useToolkit().sources.hashtags, parseHashtagKeyword);
    const tags = typed.lookup.record?.tags ?? [];
    // What is toggled out belongs to one set, so a new set starts whole.
    const setId = tags.join(' ');
    const [toggled, setToggled] = useState({ setId, out: [] as string[] });
    const out = toggled.setId === setId ? toggled.out : [];

    return {
        ...typed,
        selected: tags.filter((hashtag) => !out.includes(hashtag)),
        toggle: (hashtag) =>
            setToggled({
                setId,
                out: out.includes(hashtag) ? out.filter((other) => other !== hashtag) : [...out, hashtag],
            }),
    };
}
