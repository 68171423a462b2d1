import { Image } from 'react-native';

export const measurePicture = (url: string): Promise<{ width: number; height: number }> =>
    new Promise((resolve, reject) => Image.getSize(url, (width, height) => resolve({ width, height }), reject));
