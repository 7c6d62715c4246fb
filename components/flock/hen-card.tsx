import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EggIllustration } from '@/components/eggs/egg-illustration';
import { HenAvatar } from '@/components/hens/hen-avatar';
import { HenStatusBadge } from '@/components/hens/hen-status-badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { GAP } from '@/constants/layout';
import { useDisplay } from '@/context/display-context';
import { useTheme } from '@/context/theme-context';
import type { HenSummary } from '@/lib/hens/hen';
import { formatBreedAndEggCount, formatLastEgg } from '@/lib/hens/hen-format';

// A save replaces only the summary of its own hen, so the other cards skip this render.
const HenCardContent = memo(function HenCardContent({ hen }: { hen: HenSummary }): ReactElement {
  const display = useDisplay();
  return (
    <>
      <HenAvatar hen={hen} size={52} />
      <Column fills gap={1}>
        <Row wraps gap={8} rowGap={2}>
          <Text variant="title">{hen.name}</Text>
          <HenStatusBadge hen={hen} />
        </Row>
        <Text variant="caption">{formatBreedAndEggCount(hen)}</Text>
        {hen.lastEgg && (
          <Row gap={5}>
            <EggIllustration egg={hen.lastEgg} width={13} />
            <Text variant="caption">{formatLastEgg(hen, display)}</Text>
          </Row>
        )}
      </Column>
    </>
  );
});

interface HenCardProps {
  hen: HenSummary;
  onOpen(): void;
  onAddEgg(): void;
}

export function HenCard({ hen, onOpen, onAddEgg }: HenCardProps): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <Card style={[styles.card, !isLargeText && styles.horizontalCard]}>
      <Touchable
        style={[styles.summary, !isLargeText && styles.horizontalSummary]}
        onPress={onOpen}
      >
        <HenCardContent hen={hen} />
      </Touchable>
      <Button
        label="Egg"
        aria-label={`Add egg for ${hen.name}`}
        icon="add"
        variant="tinted"
        size="compact"
        style={[styles.addButton, isLargeText && styles.stackedAddButton]}
        onPress={onAddEgg}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, marginBottom: 10 },
  horizontalCard: { flexDirection: 'row', alignItems: 'center' },
  summary: { flexDirection: 'row', alignItems: 'center', gap: GAP, padding: GAP },
  horizontalSummary: { flex: 1, paddingRight: 6 },
  addButton: { minHeight: 44, marginRight: GAP },
  stackedAddButton: { marginLeft: GAP, marginBottom: GAP },
});
