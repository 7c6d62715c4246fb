import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import type { Haptics } from '@/context/app-services';

export const haptics: Haptics = {
  playSelection: () => void selectionAsync(),
  playSuccess: () => void impactAsync(ImpactFeedbackStyle.Light),
};
