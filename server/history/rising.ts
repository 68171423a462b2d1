import { RISING } from '@/config/limits';
import { findChannelNames } from '@/lib/utils/channelNames';
import { countTags, isShared, type TagCount, type Tagged } from '@/lib/utils/tagCounts';
import { isFillerTag } from '@/server/history/fillerTags';
import type { ChartDay } from '@/server/history/history.types';
import type { RisingReport, RisingTag } from '@/types/rising.types';

const LIST_SIZE = 50;
const VIDEOS_PER_TAG = 3;
const RISES_AT = { channels: 3, timesBefore: 2 };

/** A video on one day's chart. Age 0 is the newest recorded day. Its own list of tags is not needed, and empty. */
type Sighting = ChartDay['videos'][number] & Tagged & { age: number };

interface SpanCount extends TagCount<Sighting> {
    /** Each day's spelling. */
    tags: string[];
}

interface Tally {
    count: SpanCount;
    /** Distinct channels in the later span, and in the earlier one. */
    now: number;
    before: number;
}

/** The days' own counts put together, for the tags that channels share. */
function sharedTagsOf(days: readonly ChartDay[]): SpanCount[] {
    const counts = new Map<string, SpanCount>();
    days.forEach(({ videos, tags }, age) => {
        const sightings = videos.map((video): Sighting => ({ age, tags: [], ...video }));
        for (const [key, tag, places] of tags) {
            const count = counts.get(key) ?? { key, tag, tags: [], videos: [], channelCount: 0 };
            counts.set(key, count);
            count.tags.push(tag);
            for (const place of places) if (sightings[place]) count.videos.push(sightings[place]);
        }
    });
    return [...counts.values()]
        .filter(({ videos }) => videos.length > 1)
        .map((count) => ({ ...count, channelCount: new Set(count.videos.map(({ channelId }) => channelId)).size }))
        .filter(isShared)
        .sort((a, b) => b.videos.length - a.videos.length);
}

/** The distinct channels in each of `periods` runs of days, newest first. */
function channelsPer(sightings: readonly Sighting[], periods: number, daysEach: number): number[] {
    const channels = Array.from({ length: periods }, () => new Set<string>());
    for (const { age, channelId } of sightings) channels[Math.floor(age / daysEach)]?.add(channelId);
    return channels.map(({ size }) => size);
}

/** The newest videos, each from another channel. */
function examplesOf(sightings: readonly Sighting[]): RisingTag['videos'] {
    const byChannel = new Map<string, RisingTag['videos'][number]>();
    for (const { channelId, videoId, title, channelTitle } of sightings) {
        if (!byChannel.has(channelId)) byChannel.set(channelId, { videoId, title, channelTitle });
        if (byChannel.size === VIDEOS_PER_TAG) break;
    }
    return [...byChannel.values()];
}

/** The rising and the common tags of a chart's recorded days, which come newest first. */
export function compareDays(recorded: readonly ChartDay[]): Pick<RisingReport, 'days' | 'rising' | 'common'> {
    const span = recorded.length < RISING.firstDays ? 0 : Math.min(RISING.spanDays, Math.floor(recorded.length / 2));
    const days = span ? recorded.slice(0, 2 * span) : recorded;
    const shared = sharedTagsOf(days);
    const channelNames = findChannelNames(shared);

    const tallies = shared
        .filter(({ key }) => !channelNames.has(key) && !isFillerTag(key))
        .map((count): Tally => {
            const [now = 0, before = 0] = span ? channelsPer(count.videos, 2, span) : [];
            return { count, now, before };
        });

    const describe = ({ count: { tag, tags, videos }, before }: Tally, channels: number): RisingTag => ({
        // The days can spell it differently, and the app's own count knows which spelling to show.
        tag: countTags([{ channelId: '', tags }])[0]?.tag ?? tag,
        channels,
        channelsBefore: before,
        byDay: channelsPer(videos, days.length, 1).reverse(),
        videos: examplesOf(videos),
    });

    return {
        days: days.map(({ date }) => date).reverse(),
        rising: tallies
            .filter(({ now, before }) => now >= RISES_AT.channels && now >= before * RISES_AT.timesBefore)
            .sort((a, b) => b.now - b.before - (a.now - a.before) || b.now - a.now)
            .slice(0, LIST_SIZE)
            .map((tally) => describe(tally, tally.now)),
        common: tallies
            .sort((a, b) => b.count.channelCount - a.count.channelCount)
            .slice(0, LIST_SIZE)
            .map((tally) => describe(tally, tally.count.channelCount)),
    };
}
