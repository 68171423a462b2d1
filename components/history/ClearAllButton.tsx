import { useState, type ReactNode } from 'react';

import LabelButton from '@/components/ui/LabelButton';
import Dialog from '@/components/ui/Dialog';

export default function ClearAllButton({ onConfirm }: { onConfirm: () => void }): ReactNode {
    const [isAsking, setIsAsking] = useState(false);

    function confirm(): void {
        setIsAsking(false);
        onConfirm();
    }

    return (
        <>
            <LabelButton kind="link" label="Clear all" onPress={() => setIsAsking(true)} />
            {isAsking && (
                <Dialog
                    title="Clear all estimates?"
                    paragraphs={['Every saved estimate will be deleted. This cannot be undone.']}
                    dismissLabel="Cancel"
                    onDismiss={() => setIsAsking(false)}
                >
                    <LabelButton kind="danger" label="Delete all" onPress={confirm} className="grow" />
                </Dialog>
            )}
        </>
    );
}
