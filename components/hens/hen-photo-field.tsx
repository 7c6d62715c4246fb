import { useEffect, useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon';
import { InlineMessage } from '@/components/ui/inline-message';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useServices } from '@/context/app-services';
import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import { useDeleteUnusedPhotos } from '@/hooks/use-file-cleanup';
import type { HenInput } from '@/lib/hens/hen';
import { HenAvatar } from './hen-avatar';

const PHOTO_SIZE = 88;

export function HenPhotoField({ henId }: { henId: string }): ReactElement {
  const { photoPicker, photoStore, createId } = useServices();
  const { value: photoUri, onChange } = useController<HenInput, 'photoUri'>({
    name: 'photoUri',
  }).field;
  const name = useWatch<HenInput, 'name'>({ name: 'name' });
  const [failure, setFailure] = useState<'denied' | 'unreadable' | null>(null);

  // When the form closes, a replaced, removed or discarded photo is no longer referenced.
  const deleteUnusedPhotos = useDeleteUnusedPhotos();
  useEffect(() => deleteUnusedPhotos, [deleteUnusedPhotos]);

  const choosePhoto = useExclusiveAction(async () => {
    try {
      const result = await photoPicker.pickPhoto();
      setFailure(result.status === 'denied' ? 'denied' : null);
      if (result.status !== 'picked') return;
      const fileName = `${createId()}.jpg`;
      await photoStore.savePhoto(result.uri, fileName);
      onChange(fileName);
    } catch {
      setFailure('unreadable');
    }
  });

  return (
    <Column gap={8} style={styles.centered}>
      {photoUri ? (
        <>
          <HenAvatar hen={{ id: henId, name, photoUri }} size={PHOTO_SIZE} />
          <Row wraps gap={24} rowGap={10} style={styles.actions}>
            <Button label="Change photo" variant="link" size="compact" onPress={choosePhoto} />
            <Button
              label="Remove photo"
              variant="link"
              size="compact"
              onPress={() => onChange(null)}
            />
          </Row>
        </>
      ) : (
        <Touchable aria-label="Choose photo" style={styles.chooseButton} onPress={choosePhoto}>
          <IconTile name="image-outline" size={PHOTO_SIZE} />
          <Text variant="bodyStrong" color="primary">
            Choose photo
          </Text>
        </Touchable>
      )}
      {failure === 'unreadable' && (
        <InlineMessage message="That photo could not be used. Try another one." />
      )}
      {failure === 'denied' && (
        <>
          <InlineMessage
            tone="warning"
            message="Photo access is off; you can enable it in Settings"
          />
          <Button
            label="Open phone settings"
            variant="tinted"
            size="compact"
            onPress={() => void photoPicker.openPermissionSettings()}
          />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
  chooseButton: { alignItems: 'center', gap: 8 },
  actions: { justifyContent: 'center' },
});
