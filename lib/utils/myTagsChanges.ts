import { MY_TAGS } from '@/config/limits';
import { MY_TAGS_PROBLEMS } from '@/data/inputMessages';
import { nameHeldBy } from '@/lib/utils/channelNames';
import { isPastRetention } from '@/lib/utils/dates';
import { choicesByKey, myTagRows, rankCandidates } from '@/lib/utils/myTagsRows';
import { isShared, leadingTagsThatFit, tagKey } from '@/lib/utils/tagCounts';
import type { MyTags, SourceVideo, TagChoice } from '@/types/myTags.types';
import type { VideoPreview } from '@/types/video.types';

// Each change gives back the same list when it has nothing to do.

export const NO_TAGS: MyTags = { videos: [], choices: [], picked: [] };

/** A change that would take the list past a limit. Its message is for the user. */
export class ListFull extends Error {}

/** The app's first choice: the shared tags, or all of a lone video's, while they fit. Never a channel name. */
function withFreshPicks(list: MyTags): MyTags {
    const isOneVideo = list.videos.filter(({ tags }) => tags.length).length === 1;
    const decided = choicesByKey(list);
    const wanted = rankCandidates(list.videos).filter(
        (candidate) => !candidate.isChannelName && !decided.has(candidate.key) && (isOneVideo || isShared(candidate)),
    );
    return { ...list, picked: leadingTagsThatFit(wanted.map(({ tag }) => tag)) };
}

const toSource = ({ videoId, channelId, channelTitle, tags, fetchedAt, sample }: VideoPreview): SourceVideo => ({
    videoId,
    channelId,
    channelName: nameHeldBy(tags, channelTitle),
    tags,
    fetchedAt,
    sample,
});

export const toChoice = ({ tag, isTicked, origin, datedAt }: TagChoice): TagChoice => ({
    tag,
    isTicked,
    origin,
    datedAt,
});

export const hasVideo = ({ videos }: MyTags, id: string): boolean => videos.some(({ videoId }) => videoId === id);

export function withVideos(list: MyTags, added: readonly VideoPreview[]): MyTags {
    const videos = [...list.videos, ...added.filter(({ videoId }) => !hasVideo(list, videoId)).map(toSource)];
    if (videos.length === list.videos.length) return list;
    if (videos.length > MY_TAGS.maxVideos) throw new ListFull(MY_TAGS_PROBLEMS.tooManyVideos(list.videos.length));
    return withFreshPicks({ ...list, videos });
}

export function withChoices(list: MyTags, made: readonly TagChoice[]): MyTags {
    const byKey = choicesByKey(list);
    let hasChanged = false;
    for (const choice of made) {
        const earlier = byKey.get(tagKey(choice.tag));
        // Typing a tag makes it the user's own for good, wherever it came from first.
        const next = earlier && choice.origin !== 'typed' ? { ...earlier, isTicked: choice.isTicked } : choice;
        hasChanged ||= next.isTicked !== earlier?.isTicked || next.origin !== earlier.origin;
        byKey.set(tagKey(choice.tag), next);
    }
    const choices = [...byKey.values()];
    const ownCount = choices.filter(({ origin }) => origin !== 'video').length;
    if (ownCount > MY_TAGS.maxOwnTags) throw new ListFull(MY_TAGS_PROBLEMS.tooManyTags);
    return hasChanged ? { ...list, choices } : list;
}

export const withoutChoice = (list: MyTags, tag: string): MyTags => ({
    ...list,
    choices: list.choices.filter((choice) => tagKey(choice.tag) !== tagKey(tag)),
});

/** Takes back the change from `before` to `after`, and keeps whatever has happened to the list since. */
export function reverted(list: MyTags, before: MyTags, after: MyTags): MyTags {
    const [was, became, choices] = [choicesByKey(before), choicesByKey(after), choicesByKey(list)];
    for (const key of new Set([...was.keys(), ...became.keys()])) {
        const earlier = was.get(key);
        if (!earlier) choices.delete(key);
        else if (earlier !== became.get(key)) choices.set(key, earlier);
    }
    const videos = list.videos.filter(({ videoId }) => hasVideo(before, videoId) || !hasVideo(after, videoId));
    const next = { ...list, videos, choices: [...choices.values()] };
    if (videos.length === list.videos.length) return next;
    return videos.length === before.videos.length ? { ...next, picked: before.picked } : withFreshPicks(next);
}

/** The app's ticks become the user's when a video goes, since the evidence for them goes with it. */
function withoutOldVideos(list: MyTags): MyTags {
    const videos = list.videos.filter(({ fetchedAt }) => !isPastRetention(fetchedAt));
    if (videos.length === list.videos.length) return list;
    const ticked = myTagRows(list).filter(({ isTicked }) => isTicked);
    return { ...withChoices(list, ticked.map(toChoice)), videos, picked: [] };
}

/** Drops YouTube's data after its 30 days. What is ticked or typed is the user's work, and stays. */
export function withoutExpired(stored: MyTags): MyTags {
    const list = withoutOldVideos(stored);
    const isCarried = (tag: string): boolean =>
        list.videos.some(({ tags }) => tags.some((carried) => tagKey(carried) === tagKey(tag)));
    const choices = list.choices.filter(
        ({ tag, isTicked, origin, datedAt }) =>
            isTicked || origin === 'typed' || !isPastRetention(datedAt) || isCarried(tag),
    );
    return choices.length === list.choices.length ? list : { ...list, choices };
}
