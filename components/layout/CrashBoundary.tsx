import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import LabelButton from '@/components/ui/LabelButton';
import StatusView from '@/components/ui/StatusView';

interface CrashBoundaryProps {
    onCrash: (error: unknown) => void;
    children: ReactNode;
}

export default class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
    state = { hasCrashed: false };

    static getDerivedStateFromError(): { hasCrashed: boolean } {
        return { hasCrashed: true };
    }

    componentDidCatch(error: unknown): void {
        this.props.onCrash(error);
    }

    render(): ReactNode {
        if (!this.state.hasCrashed) return this.props.children;
        return (
            <View className="w-full max-w-2xl flex-1 justify-center self-center p-4">
                <StatusView
                    isProblem
                    icon="bug-outline"
                    title="Something went wrong"
                    advice="Your saved estimates and settings are safe."
                >
                    <LabelButton
                        kind="main"
                        label="Back to the app"
                        onPress={() => this.setState({ hasCrashed: false })}
                    />
                </StatusView>
            </View>
        );
    }
}
