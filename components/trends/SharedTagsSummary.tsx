import type { ReactNode } from 'react';
import { View } from 'react-native';

import CategoryMix from '@/components/trends/CategoryMix';
import LabelButton from '@/components/ui/LabelButton';
import StatusView from '@/components/ui/StatusView';
import Typography from '@/components/ui/Typography';
import { TAG_CHARACTER_LIMIT } from '@/config/limits';
import { categoryMix } from '@/lib/utils/charts';
import { showCountOf } from '@/lib/utils/figures';
import type { TrendItem } from '@/types/trends.types';

interface SharedTagsSummaryProps {
    videos: readonly TrendItem[];
    isOverall: boolean;
    topTags: readonly string[];
    onCopy: (tags: readonly string[]) => void;
}

export default function SharedTagsSummary({ videos, isOverall, topTags, onCopy }: SharedTagsSummaryProps): ReactNode {
    return (
        <>
            {isOverall && <CategoryMix shares={categoryMix(videos)} />}
            {topTags.length ? (
                <View className="flex-row flex-wrap items-center gap-3">
                    <Typography variant="caption" tone="muted" className="min-w-28 flex-1">
                        {`The top ${showCountOf(topTags.length, 'tag')} will fit YouTube’s ${TAG_CHARACTER_LIMIT} characters.`}
                    </Typography>
                    <LabelButton
                        kind="main"
                        label="Copy top tags"
                        icon="copy-outline"
                        onPress={() => onCopy(topTags)}
                    />
                </View>
            ) : (
                <StatusView
                    icon="pricetags-outline"
                    title="None of these videos has tags"
                    advice="Try another length or category."
                />
            )}
        </>
    );
}
