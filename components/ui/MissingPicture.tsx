import type { ReactNode } from 'react';

import Glyph from '@/components/ui/Glyph';
import { useComeback } from '@/hooks/lookup/useComeback';

/** Stands in for a picture, and asks for another try when the connection or the screen comes back. */
export default function MissingPicture({ onRetry }: { onRetry: () => void }): ReactNode {
    useComeback(onRetry);
    return <Glyph name="image-outline" tone="muted" />;
}
