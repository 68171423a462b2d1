import type { ReactNode } from 'react';

import Typography from '@/components/ui/Typography';

export default function AdLabel(): ReactNode {
    return (
        <Typography
            variant="badge"
            tone="on-orange"
            className="shrink-0 overflow-hidden rounded bg-orange px-1.5 py-0.5"
        >
            Ad
        </Typography>
    );
}
