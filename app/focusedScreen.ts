import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';

import type { ScreenName } from '@/types/navigation.types';

/** The screen that the user is looking at, given the tab navigator's state. */
export function focusedScreen(tabs: NavigationState | undefined): ScreenName {
    const tab = tabs?.routes[tabs.index];
    return (tab ? (getFocusedRouteNameFromRoute(tab) ?? tab.name.replace(/Tab$/, '')) : 'Tags') as ScreenName;
}
