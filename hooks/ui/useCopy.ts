import { useToolkit } from '@/context/toolkit';
import { clipboard } from '@/lib/services/device/clipboard';
import { feedback } from '@/lib/services/device/feedback';
import { showCountOf } from '@/lib/utils/figures';
import { joinTags } from '@/lib/utils/tagCounts';
import type { UsageEvent } from '@/types/services.types';

type Copied = Extract<UsageEvent, { name: 'copied' }>['what'];

export interface CopyActions {
    copyTag: (tag: string) => void;
    copyTags: (tags: readonly string[]) => void;
    copyKeyword: (keyword: string) => void;
    copyHashtags: (hashtags: readonly string[]) => void;
}

export function useCopy(): CopyActions {
    const { analytics } = useToolkit();

    async function copy(what: Copied, text: string, description: string): Promise<void> {
        if (!(await clipboard.write(text)))
            return feedback.failed('Could not copy. Allow clipboard access and try again.');
        feedback.done(`Copied ${description}`);
        analytics.track({ name: 'copied', what });
    }

    return {
        copyTag: (tag) => void copy('tag', tag, `“${tag}”`),
        copyTags: (tags) => void copy('tags', joinTags(tags), showCountOf(tags.length, 'tag')),
        copyKeyword: (keyword) => void copy('keyword', keyword, `“${keyword}”`),
        copyHashtags: (hashtags) => void copy('hashtags', hashtags.join(' '), showCountOf(hashtags.length, 'hashtag')),
    };
}
