import { RISING } from '@/config/limits';
import { SAMPLE_VIDEOS, type SampleVideo } from '@/server/sample/catalogue';
import { chance } from '@/server/sample/chance';
import { chartVideos } from '@/server/sample/queries';

export const FORTNIGHT_DAYS = 2 * RISING.spanDays;

/** What the made-up world took up this week: a game, a song and a film. */
const WAVES = ['starfall harbor', 'night ferry', 'the last cartographer'];
const WAVE_STARTERS = new Set(WAVES.map((wave) => SAMPLE_VIDEOS.find(({ tags }) => tags.includes(wave))));
const NEWCOMER_SHARE = 0.3;

/** How many days ago a video first charted. One video of each wave came a week before the others. */
function debutOf(video: SampleVideo): number {
    const luck = chance(`${video.id} debut`);
    if (WAVE_STARTERS.has(video)) return RISING.spanDays + luck * 3;
    if (WAVES.some((wave) => video.tags.includes(wave))) return 1 + luck * (RISING.spanDays - 1);
    return (luck / NEWCOMER_SHARE) * FORTNIGHT_DAYS;
}

/** A chart as it stood some days ago. Today's is the first edition. */
export const pastChartVideos = (region: string, category: string | null, daysAgo: number): SampleVideo[] =>
    chartVideos(region, category, 0 - daysAgo).filter((video) => debutOf(video) >= daysAgo);
