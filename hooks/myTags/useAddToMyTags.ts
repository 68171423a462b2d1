import { useToolkit } from '@/context/toolkit';
import { useMyTagsChange, type ChangeOutcome } from '@/hooks/myTags/useMyTagsChange';
import { feedback } from '@/lib/services/device/feedback';
import { showCountOf } from '@/lib/utils/figures';
import { withChoices, withVideos } from '@/lib/utils/myTagsChanges';
import { myTagRows, tickedTags } from '@/lib/utils/myTagsRows';
import { tagKey } from '@/lib/utils/tagCounts';
import type { MyTags } from '@/types/myTags.types';
import type { FetchedRecord } from '@/types/record.types';
import type { VideoPreview } from '@/types/video.types';

/** Each can be undone for a while, and resolves with whether the list now holds what was added. */
export interface AddToMyTags {
    addVideos: (videos: readonly VideoPreview[]) => Promise<boolean>;
    addTrendingTag: (tag: string, source: FetchedRecord) => Promise<boolean>;
    addTypedTags: (tags: readonly string[]) => Promise<boolean>;
}

function describeNewTags(tags: readonly string[], before: MyTags): string {
    const ticked = new Set(tickedTags(myTagRows(before)).map(tagKey));
    const unticked = tags.filter((tag) => !ticked.has(tagKey(tag)));
    // Adding only what the app had ticked still makes those tags the user's own.
    const added = unticked.length ? unticked : tags;
    return added.length === 1 ? `“${added[0]}”` : showCountOf(added.length, 'tag');
}

export function useAddToMyTags(): AddToMyTags {
    const { analytics } = useToolkit();
    const change = useMyTagsChange();

    function report(outcome: ChangeOutcome): boolean {
        if (outcome === 'same') feedback.note('Already in My tags');
        if (outcome === 'changed') {
            feedback.touch();
            analytics.track({ name: 'tags_added' });
        }
        return outcome !== 'refused';
    }

    function addTags(
        tags: readonly string[],
        origin: 'typed' | 'trends',
        { fetchedAt, sample }: FetchedRecord,
    ): Promise<boolean> {
        const choices = tags.map((tag) => ({ tag, isTicked: true, origin, datedAt: fetchedAt, sample }));
        return change(
            (list) => withChoices(list, choices),
            (before) => `Added ${describeNewTags(tags, before)} to My tags`,
        ).then(report);
    }

    return {
        addVideos: (videos) =>
            change(
                (list) => withVideos(list, videos),
                (before, after) =>
                    `Added ${showCountOf(after.videos.length - before.videos.length, 'video')} to My tags`,
            ).then(report),
        addTrendingTag: (tag, source) => addTags([tag], 'trends', source),
        addTypedTags: (tags) => addTags(tags, 'typed', { fetchedAt: new Date().toISOString() }),
    };
}
