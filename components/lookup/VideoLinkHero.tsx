import type { ReactNode } from 'react';

import LookupHero from '@/components/lookup/LookupHero';
import type { LookupField } from '@/hooks/lookup/useTypedLookup';

export default function VideoLinkHero(props: { field: LookupField; busy: boolean }): ReactNode {
    return (
        <LookupHero
            label="Video link"
            placeholder="youtube.com/watch?v=…"
            icon="link-outline"
            action="Extract"
            inputMode="url"
            {...props}
        />
    );
}
