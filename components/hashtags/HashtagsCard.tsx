import type { ReactNode } from 'react';
import { View } from 'react-native';

import LabelButton from '@/components/ui/LabelButton';
import Card from '@/components/ui/Card';
import Chip from '@/components/ui/Chip';
import ChipCloud from '@/components/ui/ChipCloud';
import Typography from '@/components/ui/Typography';
import type { HashtagSet } from '@/types/hashtags.types';

interface HashtagsCardProps {
    set: HashtagSet;
    selected: readonly string[];
    isFetching: boolean;
    onToggle: (hashtag: string) => void;
    onCopy: (hashtags: readonly string[]) => void;
    onRegenerate: () => void;
}

export default function HashtagsCard({
    set,
    selected,
    isFetching,
    onToggle,
    onCopy,
    onRegenerate,
}: HashtagsCardProps): ReactNode {
    const { tags, foundCount, repeated } = set;
    const padding = tags.slice(foundCount);
    const chips = (hashtags: string[]): ReactNode => (
        <ChipCloud>
            {hashtags.map((hashtag) => (
                <Chip
                    key={hashtag}
                    testID="hashtag-chip"
                    role="checkbox"
                    aria-checked={selected.includes(hashtag)}
                    look={selected.includes(hashtag) ? 'plain' : 'struck'}
                    label={hashtag}
                    onPress={() => onToggle(hashtag)}
                />
            ))}
        </ChipCloud>
    );

    return (
        <Card>
            <View>
                <Typography
                    role="heading"
                    variant="title"
                >{`${selected.length} of ${tags.length} selected`}</Typography>
                <Typography variant="caption" tone="muted" aria-live="polite">
                    {repeated ? 'There is no other set for this keyword.' : 'Tap a hashtag to leave it out.'}
                </Typography>
            </View>
            <View className="flex-row flex-wrap gap-2">
                <LabelButton
                    kind="main"
                    label="Copy all"
                    icon="copy-outline"
                    disabled={!selected.length}
                    onPress={() => onCopy(selected)}
                    className="grow"
                />
                <LabelButton
                    label="Regenerate"
                    icon="shuffle-outline"
                    busy={isFetching}
                    onPress={onRegenerate}
                    className="grow"
                />
            </View>
            {foundCount > 0 && chips(tags.slice(0, foundCount))}
            {padding.length > 0 && (
                <>
                    <View>
                        <Typography role="heading" variant="label">
                            Padding
                        </Typography>
                        <Typography variant="caption" tone="muted">
                            {`The ranking videos gave ${foundCount || 'none'}, so these ${padding.length} are made from your keyword.`}
                        </Typography>
                    </View>
                    {chips(padding)}
                </>
            )}
        </Card>
    );
}
