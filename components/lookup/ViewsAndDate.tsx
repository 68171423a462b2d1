import type { ReactNode } from 'react';

import Typography from '@/components/ui/Typography';
import { showDate } from '@/lib/utils/dates';
import { showCountOf } from '@/lib/utils/figures';
import type { VideoFacts } from '@/types/video.types';

export default function ViewsAndDate({ video }: { video: VideoFacts }): ReactNode {
    // On a narrow screen the date wraps whole.
    const date = showDate(video.publishedAt).replace(/ /g, '\u00A0');
    return (
        <Typography variant="caption" tone="muted">{`${showCountOf(video.viewCount, 'view')} · ${date}`}</Typography>
    );
}
