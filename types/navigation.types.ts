import type { NavigatorScreenParams } from '@react-navigation/native';

import type { VideoPreview } from '@/types/video.types';

export type MoreRoutes = {
    Menu: undefined;
    Hashtags: { keyword: string } | undefined;
    Thumbnails: { videoId: string } | undefined;
    Channel: undefined;
    History: undefined;
    Settings: undefined;
};

export type TabRoutes = {
    Tags: { preview: VideoPreview } | undefined;
    Calculator: undefined;
    Keywords: undefined;
    Trends: undefined;
    More: NavigatorScreenParams<MoreRoutes> | undefined;
};

export type ScreenName = Exclude<keyof TabRoutes, 'More'> | keyof MoreRoutes;
