import { CommonActions, useNavigation } from '@react-navigation/native';

import { useToolkit } from '@/context/toolkit';
import type { Calculation } from '@/types/calculation.types';
import type { HomeRoutes, PushedRoutes } from '@/types/navigation.types';
import type { VideoPreview } from '@/types/video.types';

export interface GoTo {
    /** A list's own row fills the card while the full record is on its way. */
    tags: (videoId: string, row?: VideoPreview) => void;
    calculator: () => void;
    calculatorWithViews: (views: number) => void;
    calculatorToEdit: (calculation: Calculation) => void;
    /** Opens a screen over the current one, in the same tab. */
    over: <Name extends keyof PushedRoutes>(name: Name, params?: PushedRoutes[Name]) => void;
}

/** The ways that one screen hands work to another. */
export function useGoTo(): GoTo {
    const navigation = useNavigation();
    const { draft, cache } = useToolkit();
    const go = (name: string, params?: object): void => navigation.dispatch(CommonActions.navigate(name, params));
    const home = <Name extends keyof HomeRoutes>(screen: Name, params?: HomeRoutes[Name]): void =>
        go(`${screen}Tab`, { screen, params, pop: true });

    return {
        tags(videoId, row) {
            cache.session.setState({ openedRow: row });
            home('Tags', { videoId });
        },
        calculator: () => home('Calculator'),
        calculatorWithViews(views) {
            draft.startWithViews(views);
            home('Calculator');
        },
        calculatorToEdit(calculation) {
            draft.beginEdit(calculation);
            home('Calculator');
        },
        over: go,
    };
}
