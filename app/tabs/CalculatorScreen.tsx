import type { ReactNode } from 'react';

import EstimateForm from '@/components/calculator/EstimateForm';
import EstimateHero from '@/components/calculator/EstimateHero';
import Page from '@/components/layout/Page';
import LabelButton from '@/components/ui/LabelButton';
import Notice from '@/components/ui/Notice';
import Segments from '@/components/ui/Segments';
import { useCalculator } from '@/hooks/calculator/useCalculator';
import { useGoTo } from '@/hooks/navigation/useGoTo';
import { showDate } from '@/lib/utils/dates';

const MODES = [
    { value: 'revenue', label: 'Revenue' },
    { value: 'views', label: 'Views needed' },
    { value: 'rpm', label: 'My RPM' },
] as const;

export default function CalculatorScreen(): ReactNode {
    const calculator = useCalculator();
    const { mode, estimate, target, problem, editing } = calculator;
    const goTo = useGoTo();

    return (
        <Page topKey={calculator.arrivalCount}>
            <Segments label="Work out" options={MODES} value={mode} onChange={calculator.setMode} />
            <EstimateHero mode={mode} estimate={estimate} target={target} problem={problem} />
            {editing && (
                <Notice
                    icon="create-outline"
                    title="Editing a saved estimate"
                    detail={`From ${showDate(editing.createdAt)}. Save updates it.`}
                >
                    <LabelButton kind="link" label="Cancel" onPress={calculator.cancelEdit} />
                </Notice>
            )}
            <EstimateForm calculator={calculator} />
            {calculator.hasSetAside && (
                <Notice icon="create-outline" title="You had an unsaved estimate here">
                    <LabelButton kind="link" label="Bring it back" onPress={calculator.restoreSetAside} />
                </Notice>
            )}
            <LabelButton
                kind="link"
                label="See past estimates"
                icon="time-outline"
                onPress={() => goTo.over('History')}
            />
        </Page>
    );
}
