import { v4 } from 'uuid';

// Browsers offer randomUUID only over HTTPS, and a backend on a home network has none. uuid needs no HTTPS.
export const newId = (): string => v4();
