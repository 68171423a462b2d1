import {
    BottomTabBar,
    createBottomTabNavigator,
    type BottomTabBarProps,
    type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { focusedScreen } from '@/app/focusedScreen';
import TabStack from '@/app/TabStack';
import TabScene from '@/components/layout/TabScene';
import MyTagsUndo from '@/components/myTags/MyTagsUndo';
import Glyph, { type GlyphName } from '@/components/ui/Glyph';
import { useFontStyle, usePalette } from '@/context/look';
import { useToolkit } from '@/context/toolkit';
import { HAS_BANNER } from '@/data/adPlacement';
import { useInterstitial } from '@/hooks/ads/useInterstitial';
import type { HomeRoutes, TabRoutes } from '@/types/navigation.types';

const Tab = createBottomTabNavigator<TabRoutes>();

// The stock height clips Nunito's labels.
const BAR_HEIGHT = 56;

function tabFor(home: keyof HomeRoutes, label: string, icon: GlyphName) {
    const options: BottomTabNavigationOptions = {
        tabBarLabel: label,
        tabBarAccessibilityLabel: label,
        tabBarIcon: ({ focused }) => <Glyph name={icon} tone={focused ? 'link' : 'muted'} size={24} />,
        // A tab that is named for its screen always opens on it. More keeps its place.
        popToTopOnBlur: home !== 'Menu',
    };
    const TabContent = (): ReactNode => (
        <TabScene>
            <TabStack home={home} />
        </TabScene>
    );
    return { name: `${home}Tab` as const, options, component: TabContent };
}

const TAB_SCREENS = [
    tabFor('Tags', 'Tags', 'pricetags-outline'),
    tabFor('Calculator', 'Calculator', 'calculator-outline'),
    tabFor('Keywords', 'Keywords', 'key-outline'),
    tabFor('Trends', 'Trends', 'trending-up-outline'),
    tabFor('Menu', 'More', 'grid-outline'),
];

export default function Tabs(): ReactNode {
    const { Banner } = useToolkit().ads;
    const offerInterstitial = useInterstitial();
    const palette = usePalette();
    const font = useFontStyle('bold');
    const { bottom } = useSafeAreaInsets();

    const renderTabBar = (bar: BottomTabBarProps): ReactNode => (
        <>
            <MyTagsUndo />
            {HAS_BANNER[focusedScreen(bar.state)] && <Banner />}
            <BottomTabBar {...bar} />
        </>
    );

    return (
        <Tab.Navigator
            tabBar={renderTabBar}
            screenOptions={{
                headerShown: false,
                tabBarInactiveTintColor: palette.muted,
                tabBarLabelPosition: 'below-icon',
                tabBarAllowFontScaling: false,
                tabBarLabelStyle: { ...font, fontSize: 12, lineHeight: 16, marginHorizontal: -5, maxWidth: '120%' },
                tabBarStyle: { height: BAR_HEIGHT + bottom },
            }}
            screenListeners={({ navigation }) => ({
                tabPress: () => void (navigation.isFocused() || offerInterstitial()),
            })}
        >
            {TAB_SCREENS.map((tab) => (
                <Tab.Screen key={tab.name} {...tab} />
            ))}
        </Tab.Navigator>
    );
}
