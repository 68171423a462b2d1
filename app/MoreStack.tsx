import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import ChannelScreen from '@/app/more/ChannelScreen';
import HashtagsScreen from '@/app/more/HashtagsScreen';
import HistoryScreen from '@/app/more/HistoryScreen';
import MenuScreen from '@/app/more/MenuScreen';
import SettingsScreen from '@/app/more/SettingsScreen';
import ThumbnailsScreen from '@/app/more/ThumbnailsScreen';
import { useReducedMotion } from '@/hooks/ui/useReducedMotion';
import type { MoreRoutes } from '@/types/navigation.types';

const Stack = createNativeStackNavigator<MoreRoutes>();

export default function MoreStack(): ReactNode {
    const animation = useReducedMotion() ? 'none' : 'default';
    return (
        <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
            <Stack.Screen name="Menu" component={MenuScreen} />
            <Stack.Screen name="Hashtags" getComponent={() => HashtagsScreen} />
            <Stack.Screen name="Thumbnails" getComponent={() => ThumbnailsScreen} />
            <Stack.Screen name="Channel" getComponent={() => ChannelScreen} />
            <Stack.Screen name="History" getComponent={() => HistoryScreen} />
            <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        </Stack.Navigator>
    );
}
