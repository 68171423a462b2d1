import { useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';

import RegionSheet, { type RegionSheetProps } from '@/components/regions/RegionSheet';
import Glyph from '@/components/ui/Glyph';
import Typography from '@/components/ui/Typography';
import { regionFlag, regionName } from '@/lib/utils/regions';

interface RegionButtonProps extends Omit<RegionSheetProps, 'onClose'> {
    onHero?: boolean;
    /** Whether the title is shown before the region, and not only read out. */
    showsTitle?: boolean;
}

/** The chosen region, which opens the sheet to choose another. */
export default function RegionButton({ onHero = false, showsTitle = false, ...sheet }: RegionButtonProps): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    const { title, chosen } = sheet;
    const tone = onHero ? 'on-hero' : 'ink';
    const place = chosen ? `${regionFlag(chosen)}  ${regionName(chosen)}` : 'a region';
    return (
        <>
            <Pressable
                role="button"
                aria-label={`${title}: ${chosen ? regionName(chosen) : 'a region'}`}
                onPress={() => setIsOpen(true)}
                className={`min-h-12 shrink grow flex-row items-center gap-2 rounded-xl border px-3 active:opacity-70 ${onHero ? 'border-on-hero/20 bg-on-hero/15' : 'border-outline bg-page'}`}
            >
                <Typography variant={onHero ? 'title' : 'heading'} tone={tone} className="flex-1">
                    {showsTitle ? `${title} ${place}` : place}
                </Typography>
                <Glyph name="chevron-down-outline" tone={tone} />
            </Pressable>
            {isOpen && <RegionSheet {...sheet} onClose={() => setIsOpen(false)} />}
        </>
    );
}
