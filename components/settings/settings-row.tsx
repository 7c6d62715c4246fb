import type { ReactElement } from 'react';
import { IconTile, type IconName } from '@/components/ui/icon';
import { Chevron, ListRow } from '@/components/ui/list-row';
import type { AccentName } from '@/constants/colors';

interface SettingsRowProps {
  title: string;
  subtitle?: string;
  icon: IconName;
  accent?: AccentName;
  disabled?: boolean;
  onPress(): void;
}

export function SettingsRow({ icon, accent, ...props }: SettingsRowProps): ReactElement {
  return (
    <ListRow
      titleColor={accent === 'destructive' ? accent : undefined}
      leading={<IconTile name={icon} accent={accent} />}
      trailing={<Chevron />}
      {...props}
    />
  );
}
