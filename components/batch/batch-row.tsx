import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { EggIllustration } from '@/components/eggs/egg-illustration';
import { IconButton } from '@/components/ui/button';
import { InlineMessage } from '@/components/ui/inline-message';
import { Input } from '@/components/ui/input';
import { CheckMark } from '@/components/ui/list-row';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { BatchStore } from '@/context/batch-store';
import { useDisplay } from '@/context/display-context';
import { useTheme } from '@/context/theme-context';
import { formatDateAdverbial } from '@/lib/dates/date-format';
import { formatBatchValues, resolveBatchValues, type BatchOptions } from '@/lib/eggs/batch-entry';
import type { HenSummary } from '@/lib/hens/hen';
import { formatCount } from '@/lib/text/text-format';

const WEIGHT_INPUT_WIDTH = 90;
const NAME_PADDING = 18;
/** A longer name takes its own line above the weight field. */
const MAX_INLINE_NAME_LENGTH = 20;

interface BatchRowProps {
  hen: HenSummary;
  store: BatchStore;
  options: BatchOptions;
  /** Eggs that the hen already has on the batch date. */
  existingEggCount: number;
  onOpenDetails(): void;
}

export function BatchRow({
  hen,
  store,
  options,
  existingEggCount,
  onOpenDetails,
}: BatchRowProps): ReactElement {
  const display = useDisplay();
  const { fontScale, isLargeText } = useTheme();
  const entry = useStore(store, (state) => state.entriesByHenId[hen.id]);
  const error = useStore(store, (state) => state.errorsByHenId[hen.id]);
  // False again after the row scrolls out and back, so that only a tap moves the focus.
  const [wasToggled, setWasToggled] = useState(false);

  const isChecked = entry?.isChecked ?? false;
  const values = resolveBatchValues(hen, entry?.overrides ?? {}, options);
  const existingText =
    existingEggCount > 0
      ? `${formatCount(existingEggCount, 'egg')} already logged ${formatDateAdverbial(options.laidDate, display)}`
      : '';
  const caption = [isChecked && formatBatchValues(values), existingText].filter(Boolean).join('\n');
  const isStacked = isChecked && (isLargeText || hen.name.length > MAX_INLINE_NAME_LENGTH);

  function toggleEntry(): void {
    setWasToggled(true);
    store.getState().toggleEntry(hen.id);
  }

  return (
    <>
      <Row wraps={isStacked} gap={0} style={styles.row}>
        <Touchable
          role="checkbox"
          aria-label={hen.name}
          aria-checked={isChecked}
          style={[styles.checkbox, isStacked && styles.fullWidthCheckbox]}
          onPress={toggleEntry}
        >
          <CheckMark isChecked={isChecked} />
          <EggIllustration egg={isChecked ? values : {}} width={30} />
          <Text variant="bodyStrong" style={styles.name}>
            {hen.name}
          </Text>
        </Touchable>
        {isChecked && (
          <Input
            aria-label={`Weight for ${hen.name}`}
            variant="title"
            unit={display.weightUnit}
            value={values.weight}
            autoFocus={wasToggled}
            isInvalid={Boolean(error)}
            frameStyle={[styles.weightFrame, { width: WEIGHT_INPUT_WIDTH * fontScale }]}
            style={styles.weightInput}
            onChangeText={(weight) => store.getState().editEntry(hen.id, { weight })}
          />
        )}
        <IconButton
          label={`Details for ${hen.name}`}
          icon="chevron-forward"
          iconSize={18}
          color="mutedForeground"
          onPress={onOpenDetails}
        />
      </Row>
      {(caption !== '' || error) && (
        <Column gap={4} style={[styles.details, !isChecked && styles.uncheckedDetails]}>
          {caption !== '' && <Text variant="caption">{caption}</Text>}
          {error && <InlineMessage message={error} />}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', marginRight: -14 },
  checkbox: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingRight: 6,
  },
  name: { paddingVertical: NAME_PADDING },
  fullWidthCheckbox: { flexBasis: '100%' },
  weightFrame: { minHeight: 48, marginVertical: 6 },
  weightInput: { textAlign: 'right', paddingLeft: 4 },
  details: { paddingLeft: 34, paddingBottom: 10 },
  // Overlaps the bottom padding of the name. pointerEvents passes taps on to the checkbox.
  uncheckedDetails: { paddingLeft: 72, marginTop: -NAME_PADDING, pointerEvents: 'none' },
});
