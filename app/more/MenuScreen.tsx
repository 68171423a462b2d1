import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import Page from '@/components/layout/Page';
import MenuCard from '@/components/ui/MenuCard';
import type { StackRoutes } from '@/types/navigation.types';

const ENTRIES = [
    { title: 'Hashtags', detail: '50 from one keyword, ready to copy', icon: 'sparkles-outline' },
    { title: 'Thumbnails', detail: 'Every size, to share or save', icon: 'images-outline' },
    { title: 'Channel', detail: 'Subscribers, views and videos', icon: 'person-circle-outline' },
    { title: 'History', detail: 'Your saved estimates, by day', icon: 'time-outline' },
    { title: 'Settings', detail: 'Default RPM, theme, region, privacy', icon: 'settings-outline' },
] as const;

export default function MenuScreen({ navigation }: NativeStackScreenProps<StackRoutes, 'Menu'>): ReactNode {
    return (
        <Page>
            {ENTRIES.map((entry) => (
                <MenuCard key={entry.title} {...entry} onPress={() => navigation.navigate(entry.title)} />
            ))}
        </Page>
    );
}
