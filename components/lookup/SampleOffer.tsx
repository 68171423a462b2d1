import type { ReactNode } from 'react';
import { View } from 'react-native';

import Card from '@/components/ui/Card';
import Chip from '@/components/ui/Chip';
import ChipCloud from '@/components/ui/ChipCloud';
import Typography from '@/components/ui/Typography';
import { useSamples } from '@/hooks/lookup/useSamples';
import { regionName } from '@/lib/utils/regions';
import { shortUrl } from '@/lib/utils/videoLinks';
import type { Health } from '@/types/api.types';

type Samples = NonNullable<Health['samples']>;

const MOST_OFFERS = 5;

function offersOf(samples: Samples, kind: keyof Samples): { label: string; text: string }[] {
    if (kind === 'videos')
        return samples.videos.map(({ videoId, title }) => ({ label: title, text: shortUrl(videoId) }));
    return samples[kind].map((text) => ({ label: kind === 'regions' ? regionName(text) : text, text }));
}

interface SampleOfferProps {
    kind: keyof Samples;
    onPick: (text: string) => void;
}

/** What there is to try while the backend has no key. With a key it draws nothing. */
export default function SampleOffer({ kind, onPick }: SampleOfferProps): ReactNode {
    const samples = useSamples();
    if (!samples) return null;
    return (
        <Card className="gap-1 p-4">
            <View>
                <Typography role="heading" variant="heading">
                    Sample data
                </Typography>
                <Typography tone="muted">
                    The server has no YouTube key yet. Try one of these made-up examples.
                </Typography>
            </View>
            <ChipCloud>
                {offersOf(samples, kind)
                    .slice(0, MOST_OFFERS)
                    .map(({ label, text }) => (
                        <Chip key={text} label={label} onPress={() => onPick(text)} />
                    ))}
            </ChipCloud>
        </Card>
    );
}
