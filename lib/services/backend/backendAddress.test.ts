import { backendUrl, imageAddress } from '@/lib/services/backend/backendAddress';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.168.1.20:8081' } }));

afterEach(() => {
    delete process.env.EXPO_PUBLIC_BACKEND_URL;
    delete process.env.EXPO_PUBLIC_DEV_BACKEND_PORT;
});

test('in development a phone calls the machine that runs Expo, on the backend’s port', () => {
    expect(backendUrl()).toBe('http://192.168.1.20:8787');
    process.env.EXPO_PUBLIC_DEV_BACKEND_PORT = '4000';
    expect(backendUrl()).toBe('http://192.168.1.20:4000');
});

test('a configured address wins, without its last slash, and sample pictures come from it', () => {
    process.env.EXPO_PUBLIC_BACKEND_URL = ' https://api.example.com/ ';
    expect(imageAddress('/sample/a.png')).toBe('https://api.example.com/sample/a.png');
    expect(imageAddress('https://pictures.invalid/a.jpg')).toBe('https://pictures.invalid/a.jpg');
});
