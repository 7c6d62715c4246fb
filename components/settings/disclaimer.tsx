import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconTile, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { AccentName } from '@/constants/colors';

interface StatementProps {
  icon: IconName;
  accent: AccentName;
  title: string;
  text: string;
}

export function Statement({ icon, accent, title, text }: StatementProps): ReactElement {
  return (
    <Row accessible gap={14} style={styles.statement}>
      <IconTile name={icon} accent={accent} size={40} />
      <Column fills gap={0}>
        <Text variant="bodyStrong">{title}</Text>
        <Text color="mutedForeground">{text}</Text>
      </Column>
    </Row>
  );
}

export function Disclaimer(): ReactElement {
  return (
    <Column gap={20}>
      <Statement
        icon="create-outline"
        accent="primary"
        title="You enter every value"
        text="The app measures nothing itself."
      />
      <Statement
        icon="book-outline"
        accent="amber"
        title="A journal, not an assessment"
        text="Records are not health diagnoses, veterinary assessments or interpretations of shell condition."
      />
      <Statement
        icon="lock-closed-outline"
        accent="sky"
        title="Your records stay with you"
        text="No account. The developer collects no data."
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  statement: { alignItems: 'flex-start' },
});
