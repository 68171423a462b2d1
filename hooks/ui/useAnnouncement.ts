import { useEffect } from 'react';

import { announce } from '@/lib/services/device/feedback';

/** Has a screen reader say each new message. */
export function useAnnouncement(message: string | undefined): void {
    useEffect(() => {
        if (message) announce(message);
    }, [message]);
}
