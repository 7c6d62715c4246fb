import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { AccentName } from '@/constants/colors';
import { IconTile, type IconName } from './icon';
import { Column } from './stack';
import { Text } from './text';

export interface NoticeProps {
  title: string;
  message?: string;
  icon?: IconName;
  accent?: AccentName;
  /** Replaces the icon, and enlarges the title. */
  illustration?: ReactNode;
  children?: ReactNode;
}

/** A centered icon, title and message: the content of empty states and confirmations. */
export function Notice({
  title,
  message,
  icon,
  accent,
  illustration,
  children,
}: NoticeProps): ReactElement {
  return (
    <Column style={styles.notice}>
      {illustration ?? (icon && <IconTile name={icon} accent={accent} size={56} />)}
      <Column gap={8} style={styles.text}>
        <Text role="heading" variant={illustration ? 'metric' : 'header'} align="center">
          {title}
        </Text>
        {message && (
          <Text color="mutedForeground" align="center" style={styles.message}>
            {message}
          </Text>
        )}
      </Column>
      {children && (
        <Column gap={4} style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', paddingVertical: 8 },
  text: { alignSelf: 'stretch', paddingHorizontal: 8 },
  message: { paddingHorizontal: 12 },
  actions: { minWidth: 200, maxWidth: '100%', marginTop: 8 },
});
