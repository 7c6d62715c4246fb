import { useState, type ReactElement } from 'react';
import { HenEggList } from '@/components/eggs/hen-egg-list';
import { DeleteHenSheet } from '@/components/hens/delete-hen-sheet';
import { HenProfile } from '@/components/hens/hen-profile';
import { HenStatistics } from '@/components/hens/hen-statistics';
import { useRetiredHenPrompt } from '@/components/hens/retired-hen-prompt';
import { Button, IconButton } from '@/components/ui/button';
import { NotFoundState, QueryBoundary } from '@/components/ui/query-boundary';
import { ActionBar, Screen } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import { useHenEggsQuery } from '@/hooks/use-eggs';
import { useHen } from '@/hooks/use-hens';
import type { ScreenProps } from './routes';

export function HenDetailScreen({ navigation, route }: ScreenProps<'HenDetail'>): ReactElement {
  const { henId } = route.params;
  const hen = useHen(henId);
  const eggsQuery = useHenEggsQuery(henId);
  const retiredHenPrompt = useRetiredHenPrompt(() => navigation.navigate('NewEgg', { henId }));
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);

  if (!hen) {
    return (
      <Screen title="Hen">
        <NotFoundState noun="hen" />
      </Screen>
    );
  }

  return (
    <Screen
      title={hen.name}
      headerActions={
        <>
          <IconButton
            label="Edit"
            icon="create-outline"
            onPress={() => navigation.navigate('HenForm', { henId })}
          />
          <IconButton label="Delete" icon="trash-outline" onPress={() => setIsDeleteOpen(true)} />
        </>
      }
    >
      <Column fills gap={0}>
        <QueryBoundary query={eggsQuery}>
          {(eggs) => (
            <HenEggList
              key={henId}
              eggs={eggs}
              header={
                <>
                  <HenProfile hen={hen} />
                  <HenStatistics hen={hen} eggs={eggs} />
                </>
              }
              onOpenEgg={(egg) => navigation.navigate('EggDetail', { eggId: egg.id })}
            />
          )}
        </QueryBoundary>
      </Column>
      <ActionBar>
        <Button
          label="History"
          icon="analytics-outline"
          variant="secondary"
          share={1}
          onPress={() => navigation.navigate('HenHistory', { henId })}
        />
        <Button
          label="Add egg"
          icon="add"
          share={1}
          onPress={() => retiredHenPrompt.requestEgg(hen)}
        />
      </ActionBar>
      {retiredHenPrompt.sheet}
      {isDeleteOpen && (
        <DeleteHenSheet
          hen={hen}
          // Any screen below this one may show the hen or one of her eggs.
          onDeleted={() => navigation.popToTop()}
          onClose={() => setIsDeleteOpen(false)}
        />
      )}
    </Screen>
  );
}
