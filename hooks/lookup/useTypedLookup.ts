import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useToolkit } from '@/context/toolkit';
import { useLookup, type Lookup } from '@/hooks/lookup/useLookup';
import { clipboard } from '@/lib/services/device/clipboard';
import { feedback } from '@/lib/services/device/feedback';
import type { LookupSource } from '@/lib/services/lookups/lookupSources';
import type { Parsed } from '@/types/input.types';
import type { FetchedRecord } from '@/types/record.types';

export interface LookupField {
    text: string;
    error?: string;
    change: (text: string) => void;
    submit: () => void;
    /** Puts text in the field and looks it up. */
    enter: (text: string) => void;
    paste: () => void;
    clear: () => void;
}

export interface TypedLookup<T> {
    field: LookupField;
    /** What is being shown, as the parser wrote it. */
    lookupKey?: string;
    lookup: Lookup<T>;
}

/** A field and the lookup that it starts. Text that does not parse stays in the field and makes no request. */
export function useTypedLookup<T extends FetchedRecord>(
    source: LookupSource<T>,
    parse: (text: string) => Parsed<string>,
): TypedLookup<T> {
    const [form, setForm] = useState<{ text: string; error?: string; key?: string }>({ text: '' });
    const { session } = useToolkit().cache;
    useEffect(
        () => session.subscribe((now, before) => now.clearCount !== before.clearCount && setForm({ text: '' })),
        [session],
    );
    const lookup = useLookup(source, form.key, { isAskedFor: true });

    function enter(text: string): void {
        const parsed = parse(text);
        if (!parsed.ok) return setForm({ text, error: parsed.message });
        Keyboard.dismiss();
        setForm({ text, key: parsed.value });
        if (parsed.value === form.key) lookup.repeat();
    }

    async function paste(): Promise<void> {
        const text = await clipboard.read();
        if (text.trim()) enter(text);
        else feedback.note('Nothing to paste. Copy a link first, and allow pasting.');
    }

    const field: LookupField = {
        text: form.text,
        error: form.error,
        change: (text) => setForm(({ key }) => ({ text, key })),
        submit: useLatestCallback(() => enter(form.text)),
        enter: useLatestCallback(enter),
        paste: useLatestCallback(() => void paste()),
        clear: () => setForm({ text: '' }),
    };
    return { field, lookupKey: form.key, lookup };
}
