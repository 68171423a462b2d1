import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import PushedHeader from '@/components/layout/PushedHeader';

export interface PageFrameProps {
    /** Given on a pushed screen, which gets the card header. A tab has none. */
    title?: string;
    children?: ReactNode;
}

/** A centred column, clear of the status bar and the keyboard. */
export default function PageFrame({ title, children }: PageFrameProps): ReactNode {
    const { top, left, right } = useSafeAreaInsets();
    return (
        <KeyboardAvoidingView
            behavior="padding"
            style={{ flex: 1, paddingTop: top, paddingLeft: left, paddingRight: right }}
        >
            <View className="w-full max-w-2xl flex-1 self-center">
                {title && <PushedHeader title={title} />}
                {children}
            </View>
        </KeyboardAvoidingView>
    );
}
