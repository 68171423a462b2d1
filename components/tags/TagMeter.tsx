import type { ReactNode } from 'react';
import { View } from 'react-native';

import Meter from '@/components/ui/Meter';
import Typography from '@/components/ui/Typography';
import { TAG_CHARACTER_LIMIT } from '@/config/limits';
import { showCount, showCountOf } from '@/lib/utils/figures';
import { tagCharacters } from '@/lib/utils/tagCounts';

/** How many tags there are, and how much of YouTube's allowance they take. */
export default function TagMeter({ tags, isLive = false }: { tags: readonly string[]; isLive?: boolean }): ReactNode {
    const used = tagCharacters(tags);
    const excess = isLive ? used - TAG_CHARACTER_LIMIT : 0;
    return (
        <View className="gap-1.5" aria-live={isLive ? 'polite' : undefined}>
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
                <Typography role="heading" variant="title">
                    {showCountOf(tags.length, 'tag')}
                </Typography>
                <Typography
                    variant="caption"
                    tone="muted"
                >{`${showCount(used)} of ${TAG_CHARACTER_LIMIT} characters`}</Typography>
            </View>
            <Meter share={used / TAG_CHARACTER_LIMIT} fill={excess > 0 ? 'danger' : 'orange'} />
            {excess > 0 && (
                <Typography
                    variant="badge"
                    tone="danger"
                >{`Drop ${showCountOf(excess, 'character')} to fit YouTube’s limit.`}</Typography>
            )}
        </View>
    );
}
