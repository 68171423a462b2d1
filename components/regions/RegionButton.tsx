import type { ReactNode } from 'react';

import RegionSheet, { type RegionSheetProps } from '@/components/regions/RegionSheet';
import PickerButton, { type PickerLook } from '@/components/ui/PickerButton';
import { regionFlag, regionName } from '@/lib/utils/regions';

interface RegionButtonProps extends Omit<RegionSheetProps, 'onClose'>, PickerLook {
    /** Stands before the region's name. */
    prefix?: string;
}

export default function RegionButton({ onHero, variant, prefix = '', ...sheet }: RegionButtonProps): ReactNode {
    const { title, chosen } = sheet;
    return (
        <PickerButton
            onHero={onHero}
            variant={variant}
            name={`${title}: ${chosen ? regionName(chosen) : 'a region'}`}
            shown={chosen ? `${prefix}${regionFlag(chosen)}  ${regionName(chosen)}` : `${title} a region`}
            renderSheet={(onClose) => <RegionSheet {...sheet} onClose={onClose} />}
        />
    );
}
