import type { ReactNode } from 'react';

import RegionSheet, { type RegionSheetProps } from '@/components/regions/RegionSheet';
import PickerButton, { type PickerLook } from '@/components/ui/PickerButton';
import { regionFlag, regionName } from '@/lib/utils/regions';

type RegionButtonProps = Omit<RegionSheetProps, 'onClose'> & PickerLook;

export default function RegionButton({ onHero, variant, icon, ...sheet }: RegionButtonProps): ReactNode {
    const { title, chosen } = sheet;
    return (
        <PickerButton
            onHero={onHero}
            variant={variant}
            icon={icon}
            name={`${title}: ${chosen ? regionName(chosen) : 'a region'}`}
            shown={chosen ? `${regionFlag(chosen)}  ${regionName(chosen)}` : `${title} a region`}
            renderSheet={(onClose) => <RegionSheet {...sheet} onClose={onClose} />}
        />
    );
}
