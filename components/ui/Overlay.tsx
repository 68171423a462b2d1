import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, type ReactNode } from 'react';
import { Modal } from 'react-native';

import ColourScope from '@/components/ui/ColourScope';
import TapShield from '@/components/ui/TapShield';

interface OverlayProps {
    label: string;
    /** For Android's Back button and a keyboard's Escape. */
    onDismiss: () => void;
    children: ReactNode;
}

/** A layer over the whole app that holds the focus while it is mounted. */
export default function Overlay({ label, onDismiss, children }: OverlayProps): ReactNode {
    // A link from outside can change the screen under it.
    const screen = use(NavigationContext);
    useEffect(() => screen?.addListener('blur', () => onDismiss()), [screen, onDismiss]);
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={label}
            onRequestClose={() => onDismiss()}
        >
            <ColourScope>
                {children}
                <TapShield />
            </ColourScope>
        </Modal>
    );
}
