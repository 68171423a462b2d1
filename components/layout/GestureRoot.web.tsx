import type { ReactNode } from 'react';

/** The gesture libraries come late in a browser, with roots of their own. */
export default function GestureRoot({ children }: { children: ReactNode }): ReactNode {
    return children;
}
