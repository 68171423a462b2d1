import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

export const touch = (): void => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
