import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { screenNamed } from '@/app/screens';
import { useReducedMotion } from '@/hooks/ui/useReducedMotion';
import type { HomeRoutes, PushedRoutes, StackRoutes } from '@/types/navigation.types';

const Stack = createNativeStackNavigator<StackRoutes>();

const PUSHED: (keyof PushedRoutes)[] = ['MyTags', 'Hashtags', 'Thumbnails', 'Channel', 'History', 'Settings'];

/** One tab: its own screen, and those that can open over it. */
export default function TabStack({ home }: { home: keyof HomeRoutes }): ReactNode {
    const animation = useReducedMotion() ? 'none' : 'default';
    return (
        <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
            {[home, ...PUSHED].map((name) => (
                <Stack.Screen key={name} name={name} getComponent={() => screenNamed(name)} />
            ))}
        </Stack.Navigator>
    );
}
