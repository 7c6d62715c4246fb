import { CommonActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { AddToComparisonBar } from '@/components/comparison/add-to-comparison-bar';
import { DeleteEggSheet } from '@/components/eggs/delete-egg-sheet';
import { EggDetails } from '@/components/eggs/egg-details';
import { IconButton } from '@/components/ui/button';
import { NotFoundState, QueryBoundary } from '@/components/ui/query-boundary';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { useEggsByIdsQuery } from '@/hooks/use-eggs';
import { useHen } from '@/hooks/use-hens';
import type { ScreenProps } from './routes';

export function EggDetailScreen({ navigation, route }: ScreenProps<'EggDetail'>): ReactElement {
  const { eggId } = route.params;
  const query = useEggsByIdsQuery([eggId]);
  const egg = query.isSuccess ? query.data[0] : undefined;
  const hen = useHen(egg?.henId);
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);

  // The same egg can also be open lower in the stack, under Compare.
  function removeEggScreens(): void {
    navigation.dispatch((state) => {
      const routes = state.routes.filter(
        ({ params }) => !(params && 'eggId' in params && params.eggId === eggId),
      );
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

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
        <DeleteEggSheet
          egg={egg}
          henName={hen.name}
          onDeleted={removeEggScreens}
          onClose={() => setIsDeleteOpen(false)}
        />
      )}
    </Screen>
  );
}
