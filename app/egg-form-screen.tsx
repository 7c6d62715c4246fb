import type { ReactElement } from 'react';
import { toast } from 'sonner-native';
import { EggForm } from '@/components/eggs/egg-form';
import { NotFoundState, QueryBoundary } from '@/components/ui/query-boundary';
import { Screen } from '@/components/ui/screen';
import { useToggleComparisonId } from '@/hooks/use-comparison';
import { useEggsByIdsQuery } from '@/hooks/use-eggs';
import { formatLimitMessage } from '@/lib/comparison/comparison-draft';
import type { Egg } from '@/lib/eggs/egg';
import type { ScreenProps } from './routes';

export function NewEggScreen({ navigation, route }: ScreenProps<'NewEgg'>): ReactElement {
  const { henId } = route.params;
  const toggleEggId = useToggleComparisonId('eggs');

  function returnToCompare(egg: Egg): void {
    if (!toggleEggId(egg.id)) toast.info(`Egg saved. ${formatLimitMessage('eggs')}`);
    navigation.goBack();
  }

  // popTo replaces this screen when Hen detail is not in the stack.
  return (
    <EggForm
      henId={henId}
      onSaved={henId ? () => navigation.popTo('HenDetail', { henId }) : returnToCompare}
    />
  );
}

export function EditEggScreen({ navigation, route }: ScreenProps<'EditEgg'>): ReactElement {
  const query = useEggsByIdsQuery([route.params.eggId]);
  const egg = query.data?.[0];
  if (!egg) {
    return (
      <Screen title="Edit egg" exitButton="cancel">
        <QueryBoundary query={query}>{() => <NotFoundState noun="egg" />}</QueryBoundary>
      </Screen>
    );
  }
  return (
    <EggForm originalEgg={egg} onSaved={({ henId }) => navigation.popTo('HenDetail', { henId })} />
  );
}
