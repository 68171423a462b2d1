import * as laterScreens from '@/app/laterScreens';
import TagsScreen from '@/app/tabs/TagsScreen';
import type { ScreenComponent, ScreenName } from '@/types/navigation.types';

export const screenNamed = (name: ScreenName): ScreenComponent =>
    // eslint-disable-next-line import/namespace -- The type of `name` already vouches for it.
    (name === 'Tags' ? TagsScreen : laterScreens[name]) as ScreenComponent;
