import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useDisplay } from '@/context/display-context';
import { formatAge, formatDate } from '@/lib/dates/date-format';
import type { Hen } from '@/lib/hens/hen';
import { joinDetails } from '@/lib/text/text-format';
import { HenAvatar } from './hen-avatar';
import { HenStatusBadge } from './hen-status-badge';

export function HenProfile({ hen }: { hen: Hen }): ReactElement {
  const { dateFormat, today } = useDisplay();
  return (
    <Row style={styles.profile}>
      <HenAvatar hen={hen} size={64} />
      <Column fills gap={2} style={styles.text}>
        <Row wraps gap={6}>
          <Text variant="title">{hen.breed ?? hen.name}</Text>
          <HenStatusBadge hen={hen} />
        </Row>
        {hen.hatchDate && (
          <Text variant="caption">
            {joinDetails([
              `Hatched ${formatDate(hen.hatchDate, dateFormat)}`,
              formatAge(hen.hatchDate, today),
            ])}
          </Text>
        )}
        {hen.notes !== '' && <Text variant="caption">{hen.notes}</Text>}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'flex-start' },
  text: { alignSelf: 'center' },
});
