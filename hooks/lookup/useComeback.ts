import { useNavigation } from '@react-navigation/native';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

/** Calls back when the screen, the app or the connection comes back, but only while the screen is the one in view. */
export function useComeback(onComeback: () => void): void {
    const navigation = useNavigation();
    const notify = useEffectEvent((isBack: boolean) => void (isBack && navigation.isFocused() && onComeback()));
    useEffect(() => {
        const stops = [
            navigation.addListener('focus', () => notify(true)),
            focusManager.subscribe((isFocused) => notify(isFocused)),
            onlineManager.subscribe((isOnline) => notify(isOnline)),
        ];
        return () => stops.forEach((stop) => stop());
    }, [navigation]);
}
