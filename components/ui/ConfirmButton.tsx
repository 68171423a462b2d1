import { useState, type ReactNode } from 'react';

import Dialog from '@/components/ui/Dialog';
import LabelButton from '@/components/ui/LabelButton';

interface ConfirmButtonProps {
    label: string;
    question: string;
    consequence: string;
    confirmLabel: string;
    onConfirm: () => void;
}

/** A quiet button for something that cannot be undone, which asks first. */
export default function ConfirmButton({
    label,
    question,
    consequence,
    confirmLabel,
    onConfirm,
}: ConfirmButtonProps): ReactNode {
    const [isAsking, setIsAsking] = useState(false);
    function confirm(): void {
        setIsAsking(false);
        onConfirm();
    }
    return (
        <>
            <LabelButton kind="link" label={label} onPress={() => setIsAsking(true)} />
            {isAsking && (
                <Dialog
                    title={question}
                    paragraphs={[consequence]}
                    dismissLabel="Cancel"
                    onDismiss={() => setIsAsking(false)}
                >
                    <LabelButton kind="danger" label={confirmLabel} onPress={confirm} className="grow" />
                </Dialog>
            )}
        </>
    );
}
