import axios, { AxiosError } from 'axios';
import { Image } from 'react-native';

import { device, pictureAt, resetDevice } from '@/testing/device';
import { NOW } from '@/testing/records';
import { storage } from '@/testing/storage';

// Every test starts on a new phone, with a stopped clock and no way to reach a network.
beforeEach(() => {
    jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    storage.erase();
    resetDevice();

    axios.defaults.adapter = async (config) => {
        if (device.isConnected === false) throw new AxiosError('Network Error');
        return { config, status: pictureAt(config.url).status };
    };
    jest.spyOn(Image, 'getSize').mockImplementation((url, onSize) => {
        const { width, height } = pictureAt(url);
        onSize(width, height);
    });
});

afterEach(() => {
    jest.clearAllTimers();
    jest.restoreAllMocks();
});
