import { useRef, useState } from 'react';

import { useToolkit } from '@/context/toolkit';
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
    // State is a render behind a double tap, which would get two saves from one reward.
    const isSaving = useRef(false);

    async function save(picture: PictureFile): Promise<void> {
        if (isSaving.current) return;
        isSaving.current = true;
        setSavingUrl(picture.url);
        const outcome = await saveThumbnail(picture, toolkit);
        isSaving.current = false;
        setSavingUrl(undefined);
        setIsDenied(outcome.kind === 'denied');
        if (outcome.kind === 'saved') feedback.done(outcome.message);
        if (outcome.kind === 'skipped') feedback.note('The ad was closed early, so nothing was saved');
        if (outcome.kind === 'unavailable') feedback.failed('No ad available, try again shortly');
        if (outcome.kind === 'failed')
            feedback.failed('Could not save the picture. Try again: you will not see another ad.');
    }

    const share = (picture: PictureFile): void =>
        void pictureExport.share(picture).then(
            (message) => {
                if (message) feedback.done(message);
                toolkit.analytics.track({ name: 'thumbnail_shared' });
            },
            () => feedback.failed('Could not share the picture. Check your connection and try again.'),
        );

    return {
        share,
        save: (picture) => void save(picture),
        savingUrl,
        isDenied,
        dismissDenied: () => setIsDenied(false),
    };
}
