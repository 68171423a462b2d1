import { useState } from 'react';
import { useStore } from 'zustand';

import { useToolkit } from '@/context/toolkit';
import { failureTitle } from '@/data/lookupMessages';
import { useTypedLookup, type TypedLookup } from '@/hooks/lookup/useTypedLookup';
import { useArrival } from '@/hooks/navigation/useArrival';
import { useOneAtATime } from '@/hooks/ui/useOneAtATime';
import { failureKind } from '@/lib/services/backend/lookupFailure';
import { feedback } from '@/lib/services/device/feedback';
import { buildHashtagSet } from '@/lib/services/lookups/hashtagSets';
import { parseHashtagKeyword } from '@/lib/utils/searchTerms';
import type { HashtagChoices, HashtagSet } from '@/types/hashtags.types';
import type { PushedRoutes } from '@/types/navigation.types';

export interface Hashtags extends TypedLookup<HashtagSet> {
    /** The best set, or the one that Regenerate gave. */
    set?: HashtagSet;
    selected: string[];
    isRegenerating: boolean;
    toggle: (hashtag: string) => void;
    regenerate: () => void;
}

const UNTOUCHED: HashtagChoices = { leftOut: [] };

export function useHashtags(params: PushedRoutes['Hashtags']): Hashtags {
    const { api, sources, cache } = useToolkit();
    const typed = useTypedLookup(sources.hashtags, parseHashtagKeyword);
    const { field, lookup, lookupKey } = typed;
    useArrival(params, ({ keyword }) => field.enter(keyword));

    // The choices live outside the screen, so that leaving it and coming back finds them.
    const choicesFor = (keyword = ''): HashtagChoices =>
        cache.session.getState().hashtagChoices.get(keyword) ?? UNTOUCHED;
    const choose = (keyword: string, choices: HashtagChoices): void =>
        cache.session.setState(({ hashtagChoices }) => ({
            hashtagChoices: new Map(hashtagChoices).set(keyword, choices),
        }));
    const choices = useStore(cache.session, () => choicesFor(lookupKey));
    const set = lookup.record && (choices.regenerated ?? lookup.record);

    const [isRegenerating, setIsRegenerating] = useState(false);
    const regenerate = useOneAtATime(async () => {
        if (!set) return;
        setIsRegenerating(true);
        await buildHashtagSet(api, set.keyword, set).then(
            (regenerated) => choose(set.keyword, { regenerated, leftOut: regenerated.repeated ? choices.leftOut : [] }),
            (error: unknown) => feedback.failed(failureTitle(failureKind(error), 'hashtags')),
        );
        setIsRegenerating(false);
    });

    function generate(): void {
        const keyword = parseHashtagKeyword(field.text);
        if (keyword.ok && choicesFor(keyword.value).regenerated) choose(keyword.value, UNTOUCHED);
        field.submit();
    }

    return {
        ...typed,
        field: { ...field, submit: generate },
        set,
        selected: set?.tags.filter((hashtag) => !choices.leftOut.includes(hashtag)) ?? [],
        isRegenerating,
        toggle(hashtag) {
            const { leftOut, regenerated } = choicesFor(lookupKey);
            const next = leftOut.includes(hashtag)
                ? leftOut.filter((other) => other !== hashtag)
                : [...leftOut, hashtag];
            choose(lookupKey ?? '', { regenerated, leftOut: next });
        },
        regenerate,
    };
}
