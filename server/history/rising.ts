import { RISING } from '@/config/limits';
import { findChannelNames } from '@/lib/utils/channelNames';
import { countTags, isShared, type TagCount } from '@/lib/utils/tagCounts';
import { isFillerTag } from '@/server/history/fillerTags';
import type { ChartDay } from '@/server/history/history.types';
import type { RisingReport, RisingTag } from '@/types/rising.types';

const LIST_SIZE = 50;
const VIDEOS_PER_TAG = 3;
const RISES_AT = { channels: 3, timesBefore: 2 };

/** A video on one day's chart. Age 0 is the newest recorded day. */
type Sighting = ChartDay['tagged'][number] & { age: number };

/** The first sighting of each channel. */
function onePerChannel(sightings: readonly Sighting[]): Sighting[] {
    const seen = new Set<string>();
    return sightings.filter(({ channelId }) => !seen.has(channelId) && seen.add(channelId));
}

/** The rising and the common tags of a chart's recorded days, which come newest first. */
export function compareDays(recorded: readonly ChartDay[]): Pick<RisingReport, 'days' | 'rising' | 'common'> {
    const span = recorded.length < RISING.firstDays ? 0 : Math.min(RISING.spanDays, Math.floor(recorded.length / 2));
    const days = span ? recorded.slice(0, 2 * span) : recorded;
    const sightings = days.flatMap(({ tagged }, age) => tagged.map((video) => ({ ...video, age })));
    const shared = countTags(sightings).filter(isShared);
    const channelNames = findChannelNames(shared);

    const tallies = shared
        .filter(({ key }) => !channelNames.has(key) && !isFillerTag(key))
        .map((count) => ({
            ...count,
            now: onePerChannel(count.videos.filter(({ age }) => age < span)).length,
            before: span && onePerChannel(count.videos.filter(({ age }) => age >= span)).length,
        }));

    const describe = ({ tag, videos }: TagCount<Sighting>, channels: number, channelsBefore: number): RisingTag => ({
        tag,
        channels,
        channelsBefore,
        byDay: days.map((_, age) => onePerChannel(videos.filter((video) => video.age === age)).length).reverse(),
        videos: onePerChannel(videos)
            .slice(0, VIDEOS_PER_TAG)
            .map(({ videoId, title, channelTitle }) => ({ videoId, title, channelTitle })),
    });

    return {
        days: days.map(({ date }) => date).reverse(),
        rising: tallies
            .filter(({ now, before }) => now >= RISES_AT.channels && now >= before * RISES_AT.timesBefore)
            .sort((a, b) => b.now - b.before - (a.now - a.before) || b.now - a.now)
            .slice(0, LIST_SIZE)
            .map((tally) => describe(tally, tally.now, tally.before)),
        common: tallies
            .sort((a, b) => b.channelCount - a.channelCount)
            .slice(0, LIST_SIZE)
            .map((tally) => describe(tally, tally.channelCount, tally.before)),
    };
}
