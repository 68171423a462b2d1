import type { ReactNode } from 'react';
import { View } from 'react-native';

import DollarField from '@/components/form/DollarField';
import LabelledField from '@/components/form/LabelledField';
import Card from '@/components/ui/Card';
import LabelButton from '@/components/ui/LabelButton';
import type { Calculator } from '@/hooks/calculator/useCalculator';

export default function EstimateForm({ calculator }: { calculator: Calculator }): ReactNode {
    const { mode, views, rpm, earnings, label, editing, isComplete, canSave } = calculator;
    return (
        <Card>
            {mode !== 'revenue' && (
                <DollarField label="Earnings" hint="US dollars" placeholder="e.g. 500" {...earnings} />
            )}
            {mode !== 'views' && (
                <LabelledField label="Views" inputMode="numeric" placeholder="e.g. 250000" {...views} />
            )}
            {mode !== 'rpm' && <DollarField label="RPM" hint="Dollars per 1,000 views" {...rpm} />}
            <LabelledField
                label="Label"
                hint="Optional"
                placeholder="e.g. Sponsor quote"
                autoCapitalize="sentences"
                {...label}
            />
            <View className="mt-1 flex-row flex-wrap gap-2">
                <LabelButton
                    kind="main"
                    label="Save"
                    icon="bookmark-outline"
                    disabled={!canSave}
                    onPress={calculator.save}
                    className="grow"
                />
                {editing && (
                    <LabelButton
                        label="Save as new"
                        disabled={!canSave}
                        onPress={calculator.saveAsNew}
                        className="grow"
                    />
                )}
                <LabelButton
                    label="Share"
                    icon="share-outline"
                    disabled={!isComplete}
                    onPress={calculator.share}
                    className="grow"
                />
            </View>
            {mode === 'rpm' && (
                <LabelButton
                    label="Make this my default RPM"
                    disabled={!calculator.canMakeDefaultRpm}
                    onPress={calculator.makeDefaultRpm}
                />
            )}
        </Card>
    );
}
