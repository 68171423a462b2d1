import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export interface RemoteImageProps {
    url: string;
    fit: 'cover' | 'contain';
    onError: () => void;
}

/** A decorative image that fills its parent. */
export default function RemoteImage({ url, fit, onError }: RemoteImageProps): ReactNode {
    return (
        <Image
            source={url}
            recyclingKey={url}
            accessibilityLabel=""
            contentFit={fit}
            // A disk cache would outlive the 30 days, and creators swap thumbnails at the same address.
            cachePolicy="memory"
            onError={onError}
            style={StyleSheet.absoluteFill}
        />
    );
}
