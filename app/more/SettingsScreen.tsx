import type { ReactNode } from 'react';

import RpmField from '@/components/form/RpmField';
import Page from '@/components/layout/Page';
import RegionButton from '@/components/regions/RegionButton';
import AboutCard from '@/components/settings/AboutCard';
import LabelButton from '@/components/ui/LabelButton';
import Card from '@/components/ui/Card';
import ChipChoice from '@/components/ui/ChipChoice';
import Toggle from '@/components/ui/Toggle';
import Typography from '@/components/ui/Typography';
import { REGION_FALLBACK_NOTICE } from '@/data/notices';
import { useRegion } from '@/hooks/settings/useRegion';
import { useSettingsForm } from '@/hooks/settings/useSettingsForm';

const THEMES = [
    { value: 'system', label: 'System' },
    { value: 'light', label: 'Light' },
    { value: 'dark', label: 'Dark' },
] as const;

export default function SettingsScreen(): ReactNode {
    const form = useSettingsForm();
    const { region, recent, isFallback, choose } = useRegion();

    return (
        <Page title="Settings">
            <Card>
                <RpmField label="Default RPM" hint="For new estimates only" {...form.defaultRpm} />
            </Card>
            <Card className="gap-1 px-4 pb-3 pt-4">
                <Typography variant="label">Theme</Typography>
                <ChipChoice label="Theme" options={THEMES} value={form.theme} onChange={form.setTheme} />
            </Card>
            <Card className="gap-1.5 p-4">
                <Typography variant="label">Trends region</Typography>
                <RegionButton title="Region" chosen={region} recent={recent} onPick={choose} />
                {isFallback && (
                    <Typography variant="caption" tone="muted">
                        {REGION_FALLBACK_NOTICE}
                    </Typography>
                )}
            </Card>
            <Card>
                <Toggle
                    label="Analytics"
                    detail="Anonymous counts of which features are used."
                    value={form.analyticsEnabled}
                    onChange={form.setAnalyticsEnabled}
                />
            </Card>
            <Card>
                <Typography tone="muted">
                    Removes the videos, charts, searches and channels kept for offline use. Estimates and settings stay.
                </Typography>
                <LabelButton kind="danger" label="Clear lookup cache" onPress={form.clearCache} />
            </Card>
            <AboutCard />
        </Page>
    );
}
