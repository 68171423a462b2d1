import type { ReactNode } from 'react';

import Typography from '@/components/ui/Typography';

export default function RankBadge({ rank }: { rank: number }): ReactNode {
    return (
        <Typography
            variant="badge"
            className="min-w-8 overflow-hidden rounded-full bg-page py-2 text-center"
        >{`#${rank}`}</Typography>
    );
}
