import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Glyph from '@/components/ui/Glyph';
import { imageAddress } from '@/lib/services/backend/backendAddress';

interface PictureProps {
    url?: string;
    /** Its size and corners. */
    className: string;
    fit?: 'cover' | 'contain';
    children?: ReactNode;
}

/** A decorative picture in a frame that stays neat when it cannot load. */
export default function Picture({ url, className, fit = 'cover', children }: PictureProps): ReactNode {
    const [failedUrl, setFailedUrl] = useState<string>();
    return (
        <View className={`items-center justify-center overflow-hidden bg-outline/20 ${className}`}>
            {url && url !== failedUrl ? (
                <Image
                    source={imageAddress(url)}
                    recyclingKey={url}
                    accessibilityLabel=""
                    contentFit={fit}
                    // A disk cache would outlive the 30 days, and creators swap thumbnails at the same address.
                    cachePolicy="memory"
                    onError={() => setFailedUrl(url)}
                    style={StyleSheet.absoluteFill}
                />
            ) : (
                <Glyph name="image-outline" tone="muted" />
            )}
            {children}
        </View>
    );
}
