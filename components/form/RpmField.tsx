import type { ReactNode } from 'react';

import LabelledField from '@/components/form/LabelledField';
import Typography from '@/components/ui/Typography';
import type { LiveField } from '@/hooks/calculator/useCalculator';

export default function RpmField(field: LiveField & { label: string; hint: string }): ReactNode {
    const dollar = (
        <Typography aria-hidden variant="heading" tone="muted">
            $
        </Typography>
    );
    return <LabelledField {...field} inputMode="decimal" leading={dollar} />;
}
