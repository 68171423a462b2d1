import { useRef } from 'react';

/** Ignores an action while its last run goes on. State would be a render behind the second tap. */
export function useOneAtATime<Args extends unknown[]>(
    action: (...args: Args) => Promise<void>,
): (...args: Args) => void {
    const isRunning = useRef(false);
    return (...args) => {
        if (isRunning.current) return;
        isRunning.current = true;
        void action(...args).finally(() => (isRunning.current = false));
    };
}
