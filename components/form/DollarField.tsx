import type { ReactNode } from 'react';

import LabelledField from '@/components/form/LabelledField';
import Typography from '@/components/ui/Typography';
import type { LiveField } from '@/types/field.types';

export default function DollarField(
    field: LiveField & { label: string; hint: string; placeholder?: string },
): ReactNode {
    const dollar = (
        <Typography aria-hidden variant="heading" tone="muted">
            $
        </Typography>
    );
    return <LabelledField {...field} inputMode="decimal" leading={!field.value.includes('$') && dollar} />;
}
