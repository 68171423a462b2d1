require('react-native-gesture-handler/jestSetup');
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));

// Jest lays nothing out. At these sizes a list draws about 70 rows, so a whole chart fits.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 6000 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 6000 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

jest.mock('@react-native-async-storage/async-storage', () => require('./storage').asyncStorage);
jest.mock('@react-native-community/netinfo', () => require('./connection').netInfo);
jest.mock('expo-clipboard', () => require('./device').modules.clipboard);
jest.mock('expo-file-system', () => require('./device').modules.fileSystem);
jest.mock('expo-image', () => require('./device').modules.image);
jest.mock('expo-linking', () => require('./device').modules.linking);
jest.mock('expo-localization', () => require('./device').modules.localization);
jest.mock('expo-media-library', () => require('./device').modules.mediaLibrary);
jest.mock('expo-sharing', () => require('./device').modules.sharing);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ FontDisplay: {}, useFonts: () => [true] }));
jest.mock('expo-splash-screen', () => ({ hide: () => undefined }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: async () => undefined }));
jest.mock('expo-haptics', () => ({ ImpactFeedbackStyle: {}, impactAsync: async () => undefined }));
jest.mock('@expo/vector-icons/Ionicons', () => 'Icon');
