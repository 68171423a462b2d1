import type { ReactNode } from 'react';

import type { RemoteImageProps } from '@/components/ui/RemoteImage';

const FILL = { position: 'absolute', inset: 0, width: '100%', height: '100%' } as const;

/** The browser's own image does all that the app asks of expo-image, with no code to download. */
export default function RemoteImage({ url, fit, onError }: RemoteImageProps): ReactNode {
    return <img key={url} src={url} alt="" draggable={false} onError={onError} style={{ ...FILL, objectFit: fit }} />;
}
