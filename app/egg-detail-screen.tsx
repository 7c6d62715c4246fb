import { CommonActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { AddToComparisonBar } from '@/components/comparison/add-to-comparison-bar';
import { EggDetails } from '@/components/eggs/egg-details';
import { IconButton } from '@/components/ui/button';
import { DeleteSheet } from '@/components/ui/delete-sheet';
import { NotFoundState, QueryBoundary } from '@/components/ui/query-boundary';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { useDisplay } from '@/context/display-context';
import { useDeleteEgg, useEggsByIdsQuery } from '@/hooks/use-eggs';
import { useHen } from '@/hooks/use-hens';
import { useSuccessFeedback } from '@/hooks/use-success-feedback';
import { formatDateAdverbial } from '@/lib/dates/date-format';
import type { ScreenProps } from './routes';

export function EggDetailScreen({ navigation, route }: ScreenProps<'EggDetail'>): ReactElement {
  const { eggId } = route.params;
  const display = useDisplay();
  const query = useEggsByIdsQuery([eggId]);
  const egg = query.isSuccess ? query.data[0] : undefined;
  const hen = useHen(egg?.henId);
  const showSuccess = useSuccessFeedback();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const deleteEgg = useDeleteEgg(() => {
    setIsDeleteOpen(false);
    showSuccess('Egg deleted');
    // The same egg can be open lower in the stack, under Compare.
    navigation.dispatch((state) => {
      const routes = state.routes.filter(
        ({ params }) => !(params && 'eggId' in params && params.eggId === eggId),
      );
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  });

  if (!egg || !hen) {
    return (
      <Screen title="Egg">
        <QueryBoundary query={query}>{() => <NotFoundState noun="egg" />}</QueryBoundary>
      </Screen>
    );
  }

  return (
    <Screen
      title="Egg"
      headerActions={
        <>
          <IconButton
            label="Edit"
            icon="create-outline"
            onPress={() => navigation.navigate('EditEgg', { eggId })}
          />
          <IconButton label="Delete" icon="trash-outline" onPress={() => setIsDeleteOpen(true)} />
        </>
      }
    >
      <ScrollContent>
        <EggDetails
          egg={egg}
          henName={hen.name}
          onOpenHen={() => navigation.navigate('HenDetail', { henId: hen.id }, { pop: true })}
        />
      </ScrollContent>
      <AddToComparisonBar
        eggId={eggId}
        onOpenCompare={() => navigation.navigate('Compare', undefined, { pop: true })}
      />
      {isDeleteOpen && (
        <DeleteSheet
          title="Delete this egg?"
          message={`${hen.name} laid it ${formatDateAdverbial(egg.laidDate, display)}. This cannot be undone.`}
          mutation={deleteEgg}
          onConfirm={() => deleteEgg.mutate(egg)}
          onCancel={() => {
            deleteEgg.reset();
            setIsDeleteOpen(false);
          }}
        />
      )}
    </Screen>
  );
}
