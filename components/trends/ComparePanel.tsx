import type { ReactNode } from 'react';
import { View } from 'react-native';

import LookupStatusView from '@/components/lookup/LookupStatusView';
import RegionButton from '@/components/regions/RegionButton';
import Segments from '@/components/ui/Segments';
import StatusView from '@/components/ui/StatusView';
import Typography from '@/components/ui/Typography';
import type { Trends } from '@/hooks/trends/useTrends';
import { regionName } from '@/lib/utils/regions';

const SUBJECTS = [
    { value: 'videos', label: 'By video' },
    { value: 'tags', label: 'By tag' },
] as const;

export default function ComparePanel({ trends }: { trends: Trends }): ReactNode {
    const { region, otherRegion, otherChart, recent, comparison, compareBy, part, adjust } = trends;
    return (
        <>
            <View className="flex-row gap-2">
                <RegionButton
                    title="Compare with"
                    icon="git-compare-outline"
                    chosen={otherRegion}
                    except={region}
                    recent={recent}
                    onPick={trends.chooseOtherRegion}
                />
                {otherRegion && (
                    <Segments
                        label="Compare by"
                        options={SUBJECTS}
                        value={compareBy}
                        onChange={(next) => adjust({ compareBy: next })}
                        className="max-w-[55%] grow"
                    />
                )}
            </View>
            {otherRegion ? (
                <LookupStatusView status={otherChart} about={regionName(otherRegion)} />
            ) : (
                <StatusView
                    icon="git-compare-outline"
                    title="Pick a second region"
                    advice="See the videos and tags that both charts share, and those in only one."
                />
            )}
            {comparison && (
                <>
                    <Segments
                        label="Overlap"
                        options={[
                            { value: 'both', label: `In both: ${comparison.counts.both}` },
                            { value: 'here', label: `Only in ${region}: ${comparison.counts.here}` },
                            { value: 'there', label: `Only in ${otherRegion}: ${comparison.counts.there}` },
                        ]}
                        value={part}
                        onChange={(next) => adjust({ part: next })}
                    />
                    <Typography variant="caption" tone="muted">
                        {comparison.caption}
                    </Typography>
                </>
            )}
        </>
    );
}
