import type { ReactNode } from 'react';

import LookupStatusView from '@/components/lookup/LookupStatusView';
import RegionButton from '@/components/regions/RegionButton';
import Segments from '@/components/ui/Segments';
import StatusView from '@/components/ui/StatusView';
import Typography from '@/components/ui/Typography';
import { CHART_SIZE } from '@/config/limits';
import type { Trends } from '@/hooks/trends/useTrends';
import { useToday } from '@/hooks/ui/useToday';
import { showMoment } from '@/lib/utils/dates';
import { regionName } from '@/lib/utils/regions';

const SUBJECTS = [
    { value: 'videos', label: 'By video' },
    { value: 'tags', label: 'By tag' },
] as const;

export default function ComparePanel({ trends }: { trends: Trends }): ReactNode {
    const { region, otherRegion, otherChart, recent, counts, compareBy, part, adjust, chooseOtherRegion } = trends;
    const today = useToday();
    const picker = (
        <RegionButton
            showsTitle
            title="Compare with"
            chosen={otherRegion}
            except={region}
            recent={recent}
            onPick={chooseOtherRegion}
        />
    );

    if (!otherRegion) {
        return (
            <>
                {picker}
                <StatusView
                    icon="git-compare-outline"
                    title="Pick a second region"
                    advice="See the videos and tags that both charts share, and those in only one."
                />
            </>
        );
    }

    const [here, there] = [regionName(region), regionName(otherRegion)];
    const meaning = {
        both: `In the top ${CHART_SIZE} of both regions.`,
        here: `In ${here}, and not in the top ${CHART_SIZE} in ${there}.`,
        there: `In ${there}, and not in the top ${CHART_SIZE} in ${here}.`,
    };
    return (
        <>
            {picker}
            <LookupStatusView status={otherChart} about={there} />
            {counts && otherChart.record && (
                <>
                    <Segments
                        label="Compare by"
                        options={SUBJECTS}
                        value={compareBy}
                        onChange={(next) => adjust({ compareBy: next })}
                    />
                    <Segments
                        label="Overlap"
                        options={[
                            { value: 'both', label: 'In both', figure: counts.both },
                            { value: 'here', label: `Only in ${region}`, figure: counts.here },
                            { value: 'there', label: `Only in ${otherRegion}`, figure: counts.there },
                        ]}
                        value={part}
                        onChange={(next) => adjust({ part: next })}
                    />
                    <Typography variant="caption" tone="muted">
                        {`${counts[part] ? meaning[part] : 'There are none in this group.'} ${otherRegion} chart as of ${showMoment(otherChart.record.fetchedAt, today)}.`}
                    </Typography>
                </>
            )}
        </>
    );
}
