import type { ScreenName } from '@/types/navigation.types';

export const HAS_BANNER: Record<ScreenName, boolean> = {
    Tags: true,
    MyTags: true,
    Calculator: true,
    Keywords: true,
    Trends: true,
    Menu: true,
    Hashtags: true,
    Thumbnails: true,
    Channel: true,
    History: true,
    Settings: false,
};
