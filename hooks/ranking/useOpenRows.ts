import { useState } from 'react';

export interface OpenRows {
    keys: readonly string[];
    toggle: (key: string) => void;
}

/** Which rows of a list are showing their videos. Opening one closes no other, which would move it up the screen. */
export function useOpenRows(listName: string): OpenRows {
    const [open, setOpen] = useState({ listName, keys: [] as string[] });
    const keys = open.listName === listName ? open.keys : [];
    return {
        keys,
        toggle: (key) =>
            setOpen({ listName, keys: keys.includes(key) ? keys.filter((other) => other !== key) : [...keys, key] }),
    };
}
