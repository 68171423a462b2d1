import { CHART_SIZE } from '@/config/limits';
import { leadingTagsThatFit } from '@/lib/utils/tagCounts';
import { SAMPLE_VIDEOS, type SampleVideo } from '@/server/sample/catalogue';
import { chance, idFor, pickBy } from '@/server/sample/chance';

/** The fake has a video for every ID that starts with this, and 50 results for every term that does. */
export const SYNTHETIC_PREFIX = 'syn';
/** Videos and terms with this prefix are as large as YouTube allows. */
export const LARGE_PREFIX = `${SYNTHETIC_PREFIX}L`;

const ID_LENGTH = 11;
const LONGEST_DESCRIPTION = 5000;
const UNTAGGED_SHARE = 0.23;
const TAGS = [...new Set(SAMPLE_VIDEOS.flatMap(({ tags }) => tags))];
const PROSE = SAMPLE_VIDEOS.map(({ title, description }) => `${title}\n${description}`).join('\n');
const FULL_TAG_LISTS = TAGS.map((_, start) => leadingTagsThatFit([...TAGS.slice(start), ...TAGS].slice(0, 60)));

export const syntheticId = (serial: number, prefix = SYNTHETIC_PREFIX): string =>
    prefix + String(serial).padStart(ID_LENGTH - prefix.length, '0');

/** The sample video that lends a synthetic one its title, channel and images. */
export const modelVideo = (id: string): SampleVideo => pickBy(id, SAMPLE_VIDEOS);

/** A video with the tag load and description length of a real one, and the same each time. */
export function syntheticVideo(id: string): SampleVideo {
    const large = id.startsWith(LARGE_PREFIX);
    const weight = large ? 1 : chance(`${id} weight`);
    const tags = pickBy(`${id} tags`, FULL_TAG_LISTS);
    const descriptionLength = LONGEST_DESCRIPTION * weight ** 3;
    const from = chance(`${id} prose`) * (PROSE.length - descriptionLength);
    return {
        ...modelVideo(id),
        id,
        description: PROSE.slice(from, from + descriptionLength),
        tags: weight < UNTAGGED_SHARE ? [] : tags.slice(0, Math.ceil(tags.length * weight)),
    };
}

/** Fifty videos. Lists with different seeds share about a third of them, as the charts of two regions do. */
export function syntheticList(seed: string, prefix = SYNTHETIC_PREFIX, length = CHART_SIZE): SampleVideo[] {
    return Array.from({ length }, (_, place) => {
        const name = place % 3 ? `${seed} ${place}` : `everywhere ${place}`;
        return syntheticVideo(`${prefix}-${idFor(name, ID_LENGTH - prefix.length - 1)}`);
    }).sort((a, b) => chance(seed + a.id) - chance(seed + b.id));
}
