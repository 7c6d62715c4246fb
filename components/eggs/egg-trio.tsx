import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/stack';
import { EggIllustration } from './egg-illustration';

/** The app's emblem. `width` is that of the middle egg. */
export function EggTrio({ width }: { width: number }): ReactElement {
  return (
    <Row gap={4} style={styles.row}>
      <EggIllustration egg={{ colour: 'blue' }} width={width * 0.78} />
      <EggIllustration egg={{ colour: 'brown' }} width={width} />
      <EggIllustration egg={{ colour: 'speckled', shape: 'round' }} width={width * 0.78} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end', justifyContent: 'center', marginBottom: 8 },
});
