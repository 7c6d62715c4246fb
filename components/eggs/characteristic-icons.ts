import type { IconName } from '@/components/ui/icon';
import type { AccentName } from '@/constants/colors';
import type { Characteristic } from '@/lib/eggs/egg-format';

export interface AccentIcon {
  name: IconName;
  accent: AccentName;
}

export const CHARACTERISTIC_ICONS: Record<Characteristic, AccentIcon> = {
  weight: { name: 'scale-outline', accent: 'amber' },
  colour: { name: 'color-palette-outline', accent: 'primary' },
  shape: { name: 'egg-outline', accent: 'primary' },
  texture: { name: 'finger-print-outline', accent: 'primary' },
  defects: { name: 'eye-outline', accent: 'violet' },
  thickness: { name: 'contract-outline', accent: 'sky' },
};
