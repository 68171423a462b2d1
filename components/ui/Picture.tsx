import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import MissingPicture from '@/components/ui/MissingPicture';
import RemoteImage from '@/components/ui/RemoteImage';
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
                <RemoteImage url={imageAddress(url)} fit={fit} onError={() => setFailedUrl(url)} />
            ) : (
                <MissingPicture onRetry={() => setFailedUrl(undefined)} />
            )}
            {children}
        </View>
    );
}
