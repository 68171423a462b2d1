import type { ComponentProps, ReactNode } from 'react';

import SampleOffer from '@/components/lookup/SampleOffer';
import StatusView from '@/components/ui/StatusView';
import type { TypedLookup } from '@/hooks/lookup/useTypedLookup';
import type { LookupStatus } from '@/types/lookup.types';

interface LookupIntroProps {
    /** What the screen says before its first lookup. */
    empty?: Pick<ComponentProps<typeof StatusView>, 'icon' | 'title' | 'advice'>;
    samples: ComponentProps<typeof SampleOffer>['kind'];
    typed: Pick<TypedLookup<unknown>, 'field' | 'lookupKey'> & { lookup: LookupStatus };
}

/** What to try before anything is looked up, and again when a lookup needs a key that the backend lacks. */
export default function LookupIntro({ empty, samples, typed }: LookupIntroProps): ReactNode {
    const isIdle = typed.lookupKey === undefined;
    return (
        <>
            {(isIdle || typed.lookup.failure === 'needsKey') && (
                <SampleOffer kind={samples} onPick={typed.field.enter} />
            )}
            {isIdle && empty && <StatusView {...empty} />}
        </>
    );
}
