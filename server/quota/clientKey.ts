import ipaddr from 'ipaddr.js';
import { createHmac } from 'node:crypto';

import { quotaDay } from '@/server/quota/quotaDay';

const NAME_LENGTH = 16;

/** What counts as one client. A home or a phone holds a whole IPv6 /64, and can change address within it at will. */
export function clientKey(address: string): string {
    // A proxy can forward any text, and all such clients share one allowance.
    if (!ipaddr.isValid(address)) return 'unknown';
    const parsed = ipaddr.process(address);
    return parsed instanceof ipaddr.IPv6 ? `${parsed.parts.slice(0, 4).join(':')}/64` : parsed.toString();
}

export type NameClient = (address: string) => string;

/** Names that change every day, and that cannot be traced to an address without a secret that is never stored. */
export const clientNames =
    (secret: string): NameClient =>
    (address) =>
        createHmac('sha256', secret)
            .update(`${quotaDay().date} ${clientKey(address)}`)
            .digest('base64url')
            .slice(0, NAME_LENGTH);
