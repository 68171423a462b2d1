import type { ReactNode } from 'react';

import Typography from '@/components/ui/Typography';

export default function SectionHeading({
    children,
    className = 'pt-2',
}: {
    children: string;
    className?: string;
}): ReactNode {
    return (
        <Typography role="heading" variant="heading" className={className}>
            {children}
        </Typography>
    );
}
