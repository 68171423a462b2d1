import { useEffect, useState } from 'react';

import { afterPaint } from '@/lib/services/afterPaint';

/** False until the caller has been drawn once, for work that the first frame should not wait for. */
export function useHasStarted(): boolean {
    const [hasStarted, setHasStarted] = useState(false);
    useEffect(() => afterPaint(() => setHasStarted(true)), []);
    return hasStarted;
}
