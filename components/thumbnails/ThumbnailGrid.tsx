import type { ReactNode } from 'react';
import { View } from 'react-native';

import LabelButton from '@/components/ui/LabelButton';
import Card from '@/components/ui/Card';
import Picture from '@/components/ui/Picture';
import StatusView from '@/components/ui/StatusView';
import Typography from '@/components/ui/Typography';
import type { ThumbnailActions } from '@/hooks/thumbnails/useThumbnailActions';
import { thumbnailFileName } from '@/lib/utils/thumbnails';
import type { LoadedThumbnail } from '@/types/video.types';

interface ThumbnailGridProps {
    videoId: string;
    sizes: readonly LoadedThumbnail[];
    actions: ThumbnailActions;
}

export default function ThumbnailGrid({ videoId, sizes, actions }: ThumbnailGridProps): ReactNode {
    if (!sizes.length)
        return (
            <StatusView
                icon="images-outline"
                title="No thumbnail loads for this video"
                advice="A new upload can take a few minutes to get them."
            />
        );
    return (
        <View className="-m-1 flex-row flex-wrap">
            {sizes.map((size) => {
                const picture = { url: size.url, fileName: thumbnailFileName(videoId, size) };
                const dimensions = `${size.width} × ${size.height}`;
                return (
                    <View key={size.key} className="w-1/2 p-1">
                        <Card testID="thumbnail-tile" className="gap-2 p-2">
                            <Picture url={size.url} fit="contain" className="aspect-video w-full rounded-lg" />
                            <Typography variant="label" className="text-center">
                                {dimensions}
                            </Typography>
                            <LabelButton
                                label="Share"
                                icon="share-outline"
                                hint={dimensions}
                                onPress={() => actions.share(picture)}
                            />
                            <LabelButton
                                label="Save to Photos"
                                icon="download-outline"
                                hint={dimensions}
                                busy={actions.savingUrl === size.url}
                                onPress={() => actions.save(picture)}
                            />
                        </Card>
                    </View>
                );
            })}
        </View>
    );
}
