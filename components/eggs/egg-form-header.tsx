import { useState, type ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { HenPickerSheet } from '@/components/hens/hen-picker-sheet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useServices } from '@/context/app-services';
import { useHen } from '@/hooks/use-hens';
import { APPEARANCE_FIELDS, type Egg } from '@/lib/eggs/egg';
import type { EggFormValues } from '@/lib/eggs/egg-form-schema';
import { listAppearanceValues } from '@/lib/eggs/egg-format';
import { EggIllustration } from './egg-illustration';

function LiveIllustration(): ReactElement {
  const [colour, shape, texture, defects] = useWatch<
    EggFormValues,
    ['colour', 'shape', 'texture', 'defects']
  >({
    name: ['colour', 'shape', 'texture', 'defects'],
  });
  return <EggIllustration egg={{ colour, shape, texture, defects }} width={50} />;
}

function LastEggShortcut({ lastEgg }: { lastEgg: Egg }): ReactElement | null {
  const { haptics } = useServices();
  const { setValue } = useFormContext<EggFormValues>();
  const appearanceText = listAppearanceValues(lastEgg).join(', ');
  if (appearanceText === '') return null;

  function copyAppearance(): void {
    haptics.playSelection();
    for (const name of APPEARANCE_FIELDS) setValue(name, lastEgg[name], { shouldDirty: true });
  }

  return (
    <>
      <Text variant="caption">{`Last egg: ${appearanceText}`}</Text>
      <Row style={styles.shortcut}>
        <Button
          label="Same as last egg"
          icon="repeat"
          variant="link"
          size="compact"
          onPress={copyAppearance}
        />
      </Row>
    </>
  );
}

interface EggFormHeaderProps {
  isNewEgg: boolean;
  hasHenPicker: boolean;
}

/** The live illustration, the hen, and the shortcut that copies her last egg. */
export function EggFormHeader({ isNewEgg, hasHenPicker }: EggFormHeaderProps): ReactElement {
  const {
    field: { ref, value: henId, onChange },
    fieldState: { error },
  } = useController<EggFormValues, 'henId'>({ name: 'henId' });
  const hen = useHen(henId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectHen(selectedHenId: string): void {
    setIsPickerOpen(false);
    onChange(selectedHenId);
  }

  return (
    <Field ref={ref} error={error?.message}>
      <Card style={styles.card}>
        <Row gap={14}>
          <LiveIllustration />
          <Column fills gap={0}>
            <Row wraps spreads gap={6}>
              {hen && <Text variant="title">{hen.name}</Text>}
              {hasHenPicker && (
                <Button
                  label={hen ? 'Change hen' : 'Choose hen'}
                  variant="tinted"
                  size="compact"
                  onPress={() => setIsPickerOpen(true)}
                />
              )}
            </Row>
            {isNewEgg && hen?.lastEgg && <LastEggShortcut lastEgg={hen.lastEgg} />}
          </Column>
        </Row>
      </Card>
      {isPickerOpen && (
        <HenPickerSheet
          selectedHenId={henId}
          onSelect={selectHen}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12 },
  shortcut: { marginTop: -4, marginBottom: -8 },
});
