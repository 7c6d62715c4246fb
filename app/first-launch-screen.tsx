import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EggTrio } from '@/components/eggs/egg-trio';
import { Disclaimer } from '@/components/settings/disclaimer';
import { Button } from '@/components/ui/button';
import { ActionBar, ScreenSurface, ScrollContent } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useUpdatePreferences } from '@/hooks/use-settings';

export function FirstLaunchScreen(): ReactElement {
  const updatePreferences = useUpdatePreferences();
  return (
    <ScreenSurface>
      <ScrollContent isCentered>
        <EggTrio width={104} />
        <Column gap={2}>
          <Text role="heading" variant="display" color="primary" align="center">
            Shellbook
          </Text>
          <Text variant="input" color="mutedForeground" align="center">
            Your egg shell record journal
          </Text>
        </Column>
        <Column gap={18} style={styles.disclaimer}>
          <Text role="heading" variant="label">
            About these records
          </Text>
          <Disclaimer />
        </Column>
      </ScrollContent>
      <ActionBar>
        <Button
          label="Get started"
          share={1}
          onPress={() => updatePreferences({ isDisclaimerAcknowledged: true })}
        />
      </ActionBar>
    </ScreenSurface>
  );
}

const styles = StyleSheet.create({
  disclaimer: { paddingHorizontal: 12, paddingTop: 18 },
});
