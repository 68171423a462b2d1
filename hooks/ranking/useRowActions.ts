import { useGoTo } from '@/hooks/navigation/useGoTo';
import { useOpenRows, type OpenRows } from '@/hooks/ranking/useOpenRows';
import { useCopy } from '@/hooks/ui/useCopy';
import type { VideoPreview } from '@/types/video.types';

export interface RowActions {
    open: OpenRows;
    openVideo: (videoId: string, row?: VideoPreview) => void;
    copyTag: (tag: string) => void;
    /** Given where a tag's row can add it to My tags. */
    addTag?: (tag: string) => void;
}

/** What the rows of a ranked list do. They start closed whenever the list's name changes. */
export function useRowActions(listName: string): RowActions {
    return { open: useOpenRows(listName), openVideo: useGoTo().tags, copyTag: useCopy().copyTag };
}
