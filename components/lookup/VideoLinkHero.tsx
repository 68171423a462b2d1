import type { ReactNode } from 'react';

import LookupHero, { type LookupHeroProps } from '@/components/lookup/LookupHero';

export default function VideoLinkHero(props: Pick<LookupHeroProps, 'typed' | 'children'>): ReactNode {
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
