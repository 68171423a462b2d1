import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** A browser keeps the tabs that were left behind the open one, where they would be painted and take the focus. */
export default function TabScene({ children }: { children: ReactNode }): ReactNode {
    return <View className={useIsFocused() ? 'flex-1' : 'flex-1 web:[content-visibility:hidden]'}>{children}</View>;
}
