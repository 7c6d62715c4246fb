import type { ReactElement } from 'react';
import { EggTrio } from '@/components/eggs/egg-trio';
import { FlockList } from '@/components/flock/flock-list';
import { useRetiredHenPrompt } from '@/components/hens/retired-hen-prompt';
import { ImportSheet } from '@/components/settings/import-sheet';
import { Button, IconButton } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { LoadingState, QueryBoundary } from '@/components/ui/query-boundary';
import { ActionBar, HeaderButton, Screen, ScrollContent } from '@/components/ui/screen';
import { useWeekColoursQuery } from '@/hooks/use-eggs';
import { useFlockQuery } from '@/hooks/use-hens';
import { useImport } from '@/hooks/use-import';
import { isActiveHen } from '@/lib/hens/flock';
import type { HenSummary } from '@/lib/hens/hen';
import type { ScreenProps } from './routes';

export function FlockScreen({ navigation }: ScreenProps<'Flock'>): ReactElement {
  const flockQuery = useFlockQuery();
  const weekQuery = useWeekColoursQuery();
  const importer = useImport();
  const retiredHenPrompt = useRetiredHenPrompt((henId) => navigation.navigate('NewEgg', { henId }));
  const openHenForm = (): void => navigation.navigate('HenForm', {});

  function renderFlock(hens: HenSummary[]): ReactElement {
    if (hens.length === 0) {
      return (
        <ScrollContent isCentered>
          <Notice
            illustration={<EggTrio width={84} />}
            title="No hens yet"
            message="Add a hen, then record her eggs as you collect them."
          >
            <Button label="Add hen" icon="add" onPress={openHenForm} />
            <Button label="Import records" variant="link" onPress={importer.startImport} />
          </Notice>
        </ScrollContent>
      );
    }
    // Both reads start together, so the summary card appears with the list instead of after it.
    if (weekQuery.isPending) return <LoadingState />;
    return (
      <>
        <FlockList
          hens={hens}
          weekQuery={weekQuery}
          onOpenHen={(hen) => navigation.navigate('HenDetail', { henId: hen.id })}
          onAddEgg={retiredHenPrompt.requestEgg}
          onOpenEgg={(egg) => navigation.navigate('EggDetail', { eggId: egg.id })}
        />
        <ActionBar>
          <Button label="Add hen" icon="add" variant="secondary" share={1} onPress={openHenForm} />
          {hens.some(isActiveHen) && (
            <Button
              label="Log eggs"
              icon="egg-outline"
              share={1}
              onPress={() => navigation.navigate('LogEggs')}
            />
          )}
        </ActionBar>
      </>
    );
  }

  return (
    <Screen
      title="Flock"
      exitButton={null}
      headerActions={
        <>
          <HeaderButton
            label="Compare"
            icon="swap-horizontal"
            onPress={() => navigation.navigate('Compare')}
          />
          <IconButton
            label="Settings"
            icon="settings-outline"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <QueryBoundary query={flockQuery}>{renderFlock}</QueryBoundary>
      {retiredHenPrompt.sheet}
      {importer.state.status !== 'idle' && <ImportSheet importer={importer} />}
    </Screen>
  );
}
