import { useState } from 'react';

/** Which tag row, if any, is showing its videos. */
export function useOpenTag(): [openKey: string | undefined, toggle: (key: string) => void] {
    const [openKey, setOpenKey] = useState<string>();
    return [openKey, (key) => setOpenKey((current) => (current === key ? undefined : key))];
}
