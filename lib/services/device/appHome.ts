import Constants from 'expo-constants';

/** Where the app's code came from. On a phone that is Expo's machine, and only in development. */
export const appHome = (): { host: string; origin?: string } => ({
    host: Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost',
});
