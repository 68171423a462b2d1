import type { ReactNode } from 'react';

import RevenueHero from '@/components/calculator/RevenueHero';
import LabelledField from '@/components/form/LabelledField';
import RpmField from '@/components/form/RpmField';
import Page from '@/components/layout/Page';
import LabelButton from '@/components/ui/LabelButton';
import Card from '@/components/ui/Card';
import Notice from '@/components/ui/Notice';
import { useCalculator } from '@/hooks/calculator/useCalculator';
import { useGoTo } from '@/hooks/navigation/useGoTo';
import { showDate } from '@/lib/utils/dates';

export default function CalculatorScreen(): ReactNode {
    const { views, rpm, label, estimate, editing, canSave, save, stopEditing } = useCalculator();
    const goTo = useGoTo();

    return (
        <Page>
            <RevenueHero estimate={estimate} />
            {editing && (
                <Notice
                    icon="create-outline"
                    title="Editing a saved estimate"
                    detail={`From ${showDate(editing.createdAt)}. Save updates it.`}
                >
                    <LabelButton kind="link" label="Cancel" onPress={stopEditing} />
                </Notice>
            )}
            <Card>
                <LabelledField label="Views" inputMode="numeric" placeholder="e.g. 250000" {...views} />
                <RpmField label="RPM" hint="Dollars per 1,000 views" {...rpm} />
                <LabelledField
                    label="Label"
                    hint="Optional"
                    placeholder="e.g. Sponsor quote"
                    autoCapitalize="sentences"
                    enterKeyHint="done"
                    {...label}
                />
                <LabelButton
                    kind="main"
                    label="Save"
                    icon="bookmark-outline"
                    disabled={!canSave}
                    onPress={save}
                    className="mt-1"
                />
            </Card>
            <LabelButton
                kind="link"
                label="See past estimates"
                icon="time-outline"
                onPress={() => goTo.more('History')}
            />
        </Page>
    );
}
