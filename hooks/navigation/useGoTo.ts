import { useNavigation, type NavigationProp } from '@react-navigation/native';

import { useToolkit } from '@/context/toolkit';
import type { Calculation } from '@/types/calculation.types';
import type { MoreRoutes, TabRoutes } from '@/types/navigation.types';
import type { VideoPreview } from '@/types/video.types';

export interface GoTo {
    tags: (preview: VideoPreview) => void;
    calculator: () => void;
    calculatorWithViews: (views: number) => void;
    calculatorToEdit: (calculation: Calculation) => void;
    more: <Name extends keyof MoreRoutes>(name: Name, params?: MoreRoutes[Name]) => void;
}

/** The ways that one screen hands work to another. */
export function useGoTo(): GoTo {
    const navigation = useNavigation<NavigationProp<TabRoutes>>();
    const { draft } = useToolkit();
    const calculator = (): void => navigation.navigate('Calculator');

    return {
        tags: (preview) => navigation.navigate('Tags', { preview }),
        calculator,
        calculatorWithViews(views) {
            draft.startWithViews(views);
            calculator();
        },
        calculatorToEdit(calculation) {
            draft.beginEdit(calculation);
            calculator();
        },
        // The stack is replaced, so that Back leads to the menu and not to whatever was last open there.
        more: (name, params) =>
            navigation.navigate('More', { state: { routes: [{ name: 'Menu' }, { name, params }] } }),
    };
}
