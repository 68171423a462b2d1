import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType } from 'react';

/** The screen that each tab opens on. */
export type HomeRoutes = {
    /** `refusedText` came from outside the app and is not a video link. */
    Tags: { videoId: string } | { refusedText: string } | undefined;
    Calculator: undefined;
    Keywords: undefined;
    Trends: undefined;
    Menu: undefined;
};

/** Any tab can push these, so that Back returns to the screen that opened them. */
export type PushedRoutes = {
    MyTags: undefined;
    Hashtags: { keyword: string } | undefined;
    Thumbnails: { videoId: string } | undefined;
    Channel: { channelId: string } | undefined;
    History: undefined;
    Settings: undefined;
};

export type StackRoutes = HomeRoutes & PushedRoutes;
export type ScreenName = keyof StackRoutes;
export type TabRoutes = Record<`${keyof HomeRoutes}Tab`, NavigatorScreenParams<StackRoutes> | undefined>;

/** A screen of any name. Each takes the route of its own name, which the navigator sees to. */
export type ScreenComponent = ComponentType<object>;
