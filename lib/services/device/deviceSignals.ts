import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Tells the request layer when the device is offline or in the foreground. Returns the way to stop. */
export function watchDeviceSignals(): () => void {
    // NetInfo would otherwise probe a Google address. A failed lookup is all the probing that the app needs.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));
    const foreground = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => {
        stopNetInfo();
        foreground.remove();
    };
}
