import { findChannelNames } from '@/lib/utils/channelNames';
import { countTags, isShared, leadingTagsThatFit, tagKey } from '@/lib/utils/tagCounts';
import type { MyTags, SourceVideo, TagChoice } from '@/types/myTags.types';

/** A tag of the added videos. */
export interface Candidate {
    key: string;
    tag: string;
    channelCount: number;
    isChannelName: boolean;
    datedAt: string;
}

export interface MyTagRow extends Candidate {
    isTicked: boolean;
    origin: TagChoice['origin'];
}

// A short Latin tag such as "ai" is inside many words that have nothing to do with it.
const contains = (key: string, part: string): boolean =>
    /^[a-z\d]{1,3}$/.test(part) ? ` ${key} `.includes(` ${part} `) : key.includes(part);

/** Most channels first. Of one channel's tags, those that contain a shared tag lead. Channel names come last. */
export function rankCandidates(videos: readonly SourceVideo[]): Candidate[] {
    const counts = countTags(videos.map((video) => ({ ...video, channelTitle: video.channelName ?? '' })));
    const names = findChannelNames(counts);
    const all = counts
        .sort((a, b) => b.channelCount - a.channelCount)
        .map(({ key, tag, channelCount, videos: [first] }) => ({
            key,
            tag,
            channelCount,
            isChannelName: names.has(key),
            datedAt: first?.fetchedAt ?? '',
        }));
    const shared = all.filter((candidate) => isShared(candidate) && !candidate.isChannelName);
    const groupOf = (candidate: Candidate): number => {
        if (candidate.isChannelName) return 3;
        if (isShared(candidate)) return 0;
        return shared.some(({ key }) => contains(candidate.key, key)) ? 1 : 2;
    };
    return all
        .map((candidate) => ({ candidate, group: groupOf(candidate) }))
        .sort((a, b) => a.group - b.group)
        .map(({ candidate }) => candidate);
}

export const choicesByKey = ({ choices }: MyTags): Map<string, TagChoice> =>
    new Map(choices.map((choice) => [tagKey(choice.tag), choice]));

/** The list as it is shown and copied: tags that no added video carries, then the videos' tags. */
export function myTagRows(list: MyTags): MyTagRow[] {
    const candidates = rankCandidates(list.videos);
    const choiceByKey = choicesByKey(list);
    const candidateKeys = new Set(candidates.map(({ key }) => key));
    const rows = [
        ...[...choiceByKey]
            .filter(([key]) => !candidateKeys.has(key))
            .map(([key, choice]) => ({ key, channelCount: 0, isChannelName: false, ...choice })),
        ...candidates.map((candidate) => ({
            ...candidate,
            isTicked: false,
            origin: 'video' as const,
            ...choiceByKey.get(candidate.key),
        })),
    ];

    // The app's own ticks take the room that the user's leave.
    const pickedKeys = new Set(list.picked.map(tagKey));
    const usersOwn = rows.filter(({ isTicked }) => isTicked);
    const wanted = rows.filter(({ key }) => pickedKeys.has(key) && !choiceByKey.has(key));
    const fitting = leadingTagsThatFit([...usersOwn, ...wanted].map(({ tag }) => tag)).length - usersOwn.length;
    const appsOwn = new Set(wanted.slice(0, Math.max(0, fitting)));
    return rows.map((row) => (appsOwn.has(row) ? { ...row, isTicked: true } : row));
}

export const tickedTags = (rows: readonly MyTagRow[]): string[] => rows.flatMap((row) => (row.isTicked ? row.tag : []));
