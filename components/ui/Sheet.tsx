import BottomSheet, {
    BottomSheetBackdrop,
    BottomSheetFlatList,
    type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import GlyphButton from '@/components/ui/GlyphButton';
import Overlay from '@/components/ui/Overlay';
import { KEYBOARD_BEHAVIOUR } from '@/components/ui/scrolling';
import Typography from '@/components/ui/Typography';

const TALLEST_SHARE = 0.92;
const ROW_HEIGHT = 48;
const TITLE_AND_MARGINS = 100;
const ANIMATION = { duration: 240 };

const renderBackdrop = (backdrop: BottomSheetBackdropProps): ReactElement => (
    <BottomSheetBackdrop {...backdrop} appearsOnIndex={0} disappearsOnIndex={-1} accessibilityLabel="Dismiss" />
);

const renderBackground = (): ReactElement => (
    <View className="absolute inset-0 rounded-t-3xl border border-line bg-page" />
);

const renderHandle = (): ReactElement => <View className="my-2.5 h-1 w-12 self-center rounded-full bg-orange" />;

export interface SheetProps<Row extends { key: string }> {
    title: string;
    onClose: () => void;
    /** Stays above the rows as they scroll. */
    header?: ReactNode;
    rows: Row[];
    renderRow: (row: Row) => ReactElement;
}

/** A bottom sheet with a list, open while it is mounted. With a header it is tall, to stay clear of the keyboard. */
export default function Sheet<Row extends { key: string }>({
    title,
    onClose,
    header,
    rows,
    renderRow,
}: SheetProps<Row>): ReactNode {
    const insets = useSafeAreaInsets();
    const { height, fontScale } = useWindowDimensions();
    const needed = header
        ? Infinity
        : (rows.length * ROW_HEIGHT + TITLE_AND_MARGINS) * Math.max(1, fontScale) + insets.bottom;
    const snapPoints = [Math.min(needed, (height - insets.top) * TALLEST_SHARE)];

    return (
        <Overlay label={title} onDismiss={onClose}>
            {/* A modal is a window of its own on Android, which the app's gesture root does not reach. */}
            <GestureHandlerRootView style={{ flex: 1 }}>
                <BottomSheet
                    snapPoints={snapPoints}
                    animationConfigs={ANIMATION}
                    topInset={insets.top}
                    enableDynamicSizing={false}
                    enablePanDownToClose
                    // By default the sheet is one "slider" to a screen reader, which hides everything in it.
                    accessible={false}
                    accessibilityRole="none"
                    accessibilityLabel={null}
                    onClose={onClose}
                    backdropComponent={renderBackdrop}
                    backgroundComponent={renderBackground}
                    handleComponent={renderHandle}
                >
                    <View className="w-full max-w-2xl gap-1 self-center px-4 pb-2">
                        <View className="flex-row items-center">
                            <Typography role="heading" variant="title" className="flex-1">
                                {title}
                            </Typography>
                            <GlyphButton label="Close" icon="close-outline" tone="ink" onPress={onClose} />
                        </View>
                        {header}
                    </View>
                    <BottomSheetFlatList
                        data={rows}
                        renderItem={({ item }: { item: Row }) => (
                            <View className="w-full max-w-2xl self-center px-4">{renderRow(item)}</View>
                        )}
                        initialNumToRender={14}
                        {...KEYBOARD_BEHAVIOUR}
                        contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}
                    />
                </BottomSheet>
            </GestureHandlerRootView>
        </Overlay>
    );
}
