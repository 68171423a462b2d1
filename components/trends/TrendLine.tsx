import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import Typography from '@/components/ui/Typography';
import { usePalette } from '@/context/look';
import { trendRuns, type DayCount } from '@/lib/utils/trendLine';

const [WIDTH, HEIGHT, INSET] = [100, 26, 2];

/** Channels by day, on a scale from none to the row's own peak, which stands beside it. */
export default function TrendLine({ points }: { points: readonly DayCount[] }): ReactNode {
    const { link, line } = usePalette();
    const counts = points.map(({ channels }) => channels);
    const at = ({ x, y }: { x: number; y: number }): string =>
        `${INSET + x * (WIDTH - 2 * INSET)},${HEIGHT - INSET - y * (HEIGHT - 2 * INSET)}`;
    // A stroke of no length is drawn as a dot, which is how a lone day shows.
    const path = trendRuns(points).map((run) => `M${run.map(at).join('L')}h0`);

    return (
        <View
            role="img"
            aria-label={`Channels by day: ${counts.join(', ')}`}
            className="flex-row flex-wrap items-end gap-x-2"
        >
            <Svg width={WIDTH} height={HEIGHT}>
                <Path d={`M0,${HEIGHT - INSET}H${WIDTH}`} stroke={line} strokeWidth={1} />
                <Path
                    d={path.join('')}
                    fill="none"
                    stroke={link}
                    strokeWidth={2}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
            </Svg>
            <Typography variant="caption" tone="muted">{`peak ${Math.max(...counts)} a day`}</Typography>
        </View>
    );
}
