import { Image } from 'expo-image';

/** React Native's own `getSize` would leave the picture in a disk cache that the app cannot empty. */
export async function measurePicture(url: string): Promise<{ width: number; height: number }> {
    const picture = await Image.loadAsync(url);
    const { width, height } = picture;
    picture.release();
    return { width, height };
}
