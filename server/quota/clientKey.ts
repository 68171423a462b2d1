import ipaddr from 'ipaddr.js';

/** What counts as one client. A home or a phone holds a whole IPv6 /64, and can change address within it at will. */
export function clientKey(address: string): string {
    // A proxy can forward any text, and all such clients share one allowance.
    if (!ipaddr.isValid(address)) return 'unknown';
    const parsed = ipaddr.process(address);
    return parsed instanceof ipaddr.IPv6 ? `${parsed.parts.slice(0, 4).join(':')}/64` : parsed.toString();
}
