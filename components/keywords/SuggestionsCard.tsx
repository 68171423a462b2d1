import type { ReactNode } from 'react';
import { View } from 'react-native';

import LabelButton from '@/components/ui/LabelButton';
import Card from '@/components/ui/Card';
import GlyphButton from '@/components/ui/GlyphButton';
import Typography from '@/components/ui/Typography';
import { showCountOf } from '@/lib/utils/figures';

interface SuggestionsCardProps {
    suggestions: readonly string[];
    /** Absent from a copy that an earlier release saved. */
    videoCount?: number;
    onCopy: (keyword: string) => void;
    onMakeHashtags: (keyword: string) => void;
}

export default function SuggestionsCard({
    suggestions,
    videoCount,
    onCopy,
    onMakeHashtags,
}: SuggestionsCardProps): ReactNode {
    const videos = videoCount === undefined ? 'videos' : showCountOf(videoCount, 'video');
    return (
        <Card className="">
            <View className="p-4">
                <Typography role="heading" variant="heading">
                    Suggested keywords
                </Typography>
                <Typography variant="caption" tone="muted">
                    {suggestions.length
                        ? `Phrases that recur in the tags and titles of the top ${videos} for this term in the US, best first. They are this app’s own count, not search volumes.`
                        : 'No phrase recurs in the tags and titles of these videos. Try a broader term.'}
                </Typography>
            </View>
            {suggestions.map((keyword) => (
                <View
                    key={keyword}
                    testID="suggestion-row"
                    className="flex-row flex-wrap items-center justify-end border-t border-line pl-4 pr-1"
                >
                    <Typography variant="label" className="min-w-24 flex-1 py-2 text-left">
                        {keyword}
                    </Typography>
                    <LabelButton
                        kind="quiet"
                        label="Make hashtags"
                        hint={keyword}
                        onPress={() => onMakeHashtags(keyword)}
                    />
                    <GlyphButton label={`Copy ${keyword}`} icon="copy-outline" onPress={() => onCopy(keyword)} />
                </View>
            ))}
        </Card>
    );
}
