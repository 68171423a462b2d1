import type { ReactNode } from 'react';

import { Sheet } from '@/components/ui/gestures';
import PickerButton, { type PickerLook } from '@/components/ui/PickerButton';
import type { ChoiceProps } from '@/components/ui/Segments';
import SheetOption from '@/components/ui/SheetOption';

/** One choice from a short list, behind a button. */
export default function ChoicePicker<Value>({
    label,
    options,
    value,
    onChange,
    ...look
}: ChoiceProps<Value> & PickerLook): ReactNode {
    const shown = options.find((option) => option.value === value)?.label ?? '';
    const renderSheet = (onClose: () => void): ReactNode => (
        <Sheet
            title={label}
            onClose={onClose}
            rows={options.map((option) => ({ ...option, key: option.label }))}
            renderRow={(option) => (
                <SheetOption
                    role="radio"
                    aria-checked={option.value === value}
                    label={option.label}
                    isChosen={option.value === value}
                    onPress={() => {
                        onClose();
                        onChange(option.value);
                    }}
                />
            )}
        />
    );
    return <PickerButton {...look} name={`${label}: ${shown}`} shown={shown} renderSheet={renderSheet} />;
}
