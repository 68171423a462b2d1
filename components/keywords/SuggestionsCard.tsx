import type { ReactNode } from 'react';
import { View } from 'react-native';

import LabelButton from '@/components/ui/LabelButton';
import Card from '@/components/ui/Card';
import GlyphButton from '@/components/ui/GlyphButton';
import Typography from '@/components/ui/Typography';

interface SuggestionsCardProps {
    suggestions: readonly string[];
    onCopy: (keyword: string) => void;
    onMakeHashtags: (keyword: string) => void;
}

export default function SuggestionsCard({ suggestions, onCopy, onMakeHashtags }: SuggestionsCardProps): ReactNode {
    return (
        <Card className="">
            <View className="p-4">
                <Typography role="heading" variant="heading">
                    Suggested keywords
                </Typography>
                <Typography variant="caption" tone="muted">
                    {suggestions.length
                        ? 'Phrases that recur in the tags and titles of the top 50 videos for this term, best first. They are this app’s own count, not search volumes.'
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
                        kind="link"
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
