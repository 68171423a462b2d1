import type { ReactNode } from 'react';

import Card from '@/components/ui/Card';
import Expandable from '@/components/ui/Expandable';
import Typography from '@/components/ui/Typography';

/** The description is undefined on a partial card, which a list row filled. */
export default function DescriptionCard({ description }: { description?: string }): ReactNode {
    if (description?.trim()) {
        return (
            <Card className="px-4 pb-4 pt-1">
                <Expandable title="Description" text={description} />
            </Card>
        );
    }
    return (
        <Card>
            <Typography tone="muted">
                {description === undefined
                    ? 'The description comes with the full record.'
                    : 'This video has no description.'}
            </Typography>
        </Card>
    );
}
