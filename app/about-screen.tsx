import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Disclaimer, Statement } from '@/components/settings/disclaimer';
import { Card } from '@/components/ui/card';
import { Screen, ScrollContent } from '@/components/ui/screen';

export function AboutScreen(): ReactElement {
  return (
    <Screen title="About these records">
      <ScrollContent>
        <Card>
          <Disclaimer />
        </Card>
        <Card style={styles.storageCard}>
          <Statement
            icon="phone-portrait-outline"
            accent="violet"
            title="Where your records are"
            text="On this phone, in Shellbook’s own storage. They leave it only in a file that you export, or in your own iPhone backup or phone transfer."
          />
          <Statement
            icon="share-outline"
            accent="primary"
            title="Keep a backup"
            text="Removing the app removes its records. Export them from Settings now and then, and keep the file somewhere safe. Photos are not included."
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  storageCard: { gap: 20 },
});
