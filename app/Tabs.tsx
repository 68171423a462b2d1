import {
    BottomTabBar,
    createBottomTabNavigator,
    type BottomTabBarProps,
    type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { deferredScreen } from '@/app/deferredScreens';
import TagsScreen from '@/app/tabs/TagsScreen';
import TabScene from '@/components/layout/TabScene';
import Glyph, { type GlyphName } from '@/components/ui/Glyph';
import { useFontStyle, usePalette } from '@/context/look';
import { useToolkit } from '@/context/toolkit';
import { HAS_BANNER } from '@/data/adPlacement';
import { useInterstitial } from '@/hooks/ads/useInterstitial';
import { focusedScreen } from '@/app/focusedScreen';
import type { TabRoutes } from '@/types/navigation.types';

const Tab = createBottomTabNavigator<TabRoutes>();

// The stock height clips Nunito's labels.
const BAR_HEIGHT = 56;

const ICONS: Record<keyof TabRoutes, GlyphName> = {
    Tags: 'pricetags-outline',
    Calculator: 'calculator-outline',
    Keywords: 'key-outline',
    Trends: 'trending-up-outline',
    More: 'grid-outline',
};

const LATER_TABS = (['Calculator', 'Keywords', 'Trends', 'More'] as const).map((name) => ({
    name,
    component: deferredScreen(name),
}));

const renderScene = ({ children }: { children: ReactNode }): ReactElement => <TabScene>{children}</TabScene>;

export default function Tabs(): ReactNode {
    const { Banner } = useToolkit().ads;
    const offerInterstitial = useInterstitial();
    const palette = usePalette();
    const font = useFontStyle('bold');
    const { bottom } = useSafeAreaInsets();

    const optionsOf = (name: keyof TabRoutes): BottomTabNavigationOptions => ({
        headerShown: false,
        tabBarAccessibilityLabel: name,
        tabBarIcon: ({ focused }) => <Glyph name={ICONS[name]} tone={focused ? 'link' : 'muted'} size={24} />,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { ...font, fontSize: 12, lineHeight: 16, marginHorizontal: -5, maxWidth: '120%' },
        tabBarStyle: { height: BAR_HEIGHT + bottom },
    });

    const renderTabBar = (bar: BottomTabBarProps): ReactNode => (
        <>
            {HAS_BANNER[focusedScreen(bar.state)] && <Banner />}
            <BottomTabBar {...bar} />
        </>
    );

    return (
        <Tab.Navigator
            tabBar={renderTabBar}
            screenLayout={renderScene}
            screenOptions={({ route }) => optionsOf(route.name)}
            screenListeners={({ navigation }) => ({
                tabPress: () => void (navigation.isFocused() || offerInterstitial()),
            })}
        >
            <Tab.Screen name="Tags" component={TagsScreen} />
            {LATER_TABS.map(({ name, component }) => (
                <Tab.Screen key={name} name={name} component={component} />
            ))}
        </Tab.Navigator>
    );
}
