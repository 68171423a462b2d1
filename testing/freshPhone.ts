import axios, { AxiosError } from 'axios';
import { AppState, Platform, Share } from 'react-native';

import { connection } from '@/testing/connection';
import { device, listen, pictureAt, resetDevice } from '@/testing/device';
import { NOW } from '@/testing/records';
import { storage } from '@/testing/storage';

const SHEET_OPENS_MS = 50;

// Every test starts on a new phone, with a stopped clock and no way to reach a network.
beforeEach(() => {
    jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    storage.erase();
    resetDevice();
    connection.isConnected = true;

    axios.defaults.adapter = async (config) => {
        if (connection.isConnected === false) throw new AxiosError('Network Error');
        return { config, status: pictureAt(config.url).status };
    };
    jest.spyOn(AppState, 'addEventListener').mockImplementation(listen);
    jest.spyOn(Share, 'share').mockImplementation(({ message }) => {
        device.shared.push(message);
        return new Promise((resolve) => setTimeout(resolve, SHEET_OPENS_MS));
    });
    if (Platform.OS === 'android') jest.spyOn(Platform, 'Version', 'get').mockImplementation(() => device.apiLevel);
});

afterEach(() => {
    jest.clearAllTimers();
    jest.restoreAllMocks();
});
