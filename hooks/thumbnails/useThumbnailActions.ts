import { useState } from 'react';

import { useToolkit } from '@/context/toolkit';
import { useOneAtATime } from '@/hooks/ui/useOneAtATime';
import { feedback } from '@/lib/services/device/feedback';
import { pictureExport } from '@/lib/services/pictures/pictureExport';
import { saveThumbnail } from '@/lib/services/pictures/thumbnailSaver';
import type { PictureFile } from '@/types/pictures.types';

export interface ThumbnailActions {
    share: (picture: PictureFile) => void;
    save: (picture: PictureFile) => void;
    savingUrl?: string;
    isDenied: boolean;
    dismissDenied: () => void;
}

export function useThumbnailActions(): ThumbnailActions {
    const toolkit = useToolkit();
    const [savingUrl, setSavingUrl] = useState<string>();
    const [isDenied, setIsDenied] = useState(false);

    const save = useOneAtATime(async (picture: PictureFile) => {
        setSavingUrl(picture.url);
        const outcome = await saveThumbnail(picture, toolkit);
        setSavingUrl(undefined);
        setIsDenied(outcome.kind === 'denied');
        if (outcome.kind === 'saved') {
            feedback.done(outcome.message);
            toolkit.analytics.track({ name: 'thumbnail_saved' });
        }
        if (outcome.kind === 'skipped') feedback.note('The ad was closed early, so nothing was saved');
        if (outcome.kind === 'unavailable') feedback.failed('No ad available, try again shortly');
        if (outcome.kind === 'failed')
            feedback.failed('Could not save the picture. Try again: you will not see another ad.');
    });

    const share = useOneAtATime((picture: PictureFile) =>
        pictureExport.share(picture).then(
            (message) => {
                if (message) feedback.done(message);
                toolkit.analytics.track({ name: 'thumbnail_shared' });
            },
            () => feedback.failed('Could not share the picture. Check your connection and try again.'),
        ),
    );

    return {
        share,
        save,
        savingUrl,
        isDenied,
        dismissDenied: () => setIsDenied(false),
    };
}
