import { useState, type ReactElement } from 'react';
import { HenEggList } from '@/components/eggs/hen-egg-list';
import { HenProfile } from '@/components/hens/hen-profile';
import { HenStatistics } from '@/components/hens/hen-statistics';
import { useRetiredHenPrompt } from '@/components/hens/retired-hen-prompt';
import { Button, IconButton } from '@/components/ui/button';
import { DeleteSheet } from '@/components/ui/delete-sheet';
import { NotFoundState, QueryBoundary } from '@/components/ui/query-boundary';
import { ActionBar, Screen } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import { useHenEggsQuery } from '@/hooks/use-eggs';
import { useDeleteHen, useHen } from '@/hooks/use-hens';
import { useSuccessFeedback } from '@/hooks/use-success-feedback';
import { isActiveHen } from '@/lib/hens/flock';
import type { HenSummary } from '@/lib/hens/hen';
import { formatCount } from '@/lib/text/text-format';
import type { ScreenProps } from './routes';

function formatDeleteMessage(hen: HenSummary): string {
  if (hen.eggCount === 0) return 'This cannot be undone.';
  const alternative = isActiveHen(hen)
    ? 'To keep her records, retire her instead.'
    : 'This cannot be undone.';
  return `Her ${formatCount(hen.eggCount, 'egg')} will be deleted too. ${alternative}`;
}

export function HenDetailScreen({ navigation, route }: ScreenProps<'HenDetail'>): ReactElement {
  const { henId } = route.params;
  const hen = useHen(henId);
  const eggsQuery = useHenEggsQuery(henId);
  const showSuccess = useSuccessFeedback();
  const retiredHenPrompt = useRetiredHenPrompt(() => navigation.navigate('NewEgg', { henId }));
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const deleteHen = useDeleteHen(() => {
    setIsDeleteOpen(false);
    showSuccess('Hen deleted');
    // Any screen below this one may show the hen or one of her eggs.
    navigation.popToTop();
  });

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
        <DeleteSheet
          title={`Delete ${hen.name}?`}
          message={formatDeleteMessage(hen)}
          mutation={deleteHen}
          onConfirm={() => deleteHen.mutate(henId)}
          onCancel={() => {
            deleteHen.reset();
            setIsDeleteOpen(false);
          }}
        />
      )}
    </Screen>
  );
}
