import { useEffect, useEffectEvent } from 'react';

/** Acts once each time that another screen sends this one something. */
export function useArrival<Params extends object>(
    params: Params | undefined,
    onArrive: (params: Params) => void,
): void {
    const arrive = useEffectEvent(onArrive);
    useEffect(() => {
        if (params) arrive(params);
    }, [params]);
}
