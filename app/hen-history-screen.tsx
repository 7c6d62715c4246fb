import type { ReactElement } from 'react';
import { HenHistory } from '@/components/history/hen-history';
import { NotFoundState, QueryBoundary } from '@/components/ui/query-boundary';
import { Screen } from '@/components/ui/screen';
import { useHenEggsQuery } from '@/hooks/use-eggs';
import { useHen } from '@/hooks/use-hens';
import type { ScreenProps } from './routes';

export function HenHistoryScreen({ navigation, route }: ScreenProps<'HenHistory'>): ReactElement {
  const hen = useHen(route.params.henId);
  const eggsQuery = useHenEggsQuery(route.params.henId);
  return (
    <Screen title={hen ? `${hen.name}’s history` : 'History'}>
      {hen ? (
        <QueryBoundary query={eggsQuery}>
          {(eggs) => (
            <HenHistory
              eggs={eggs}
              onOpenEgg={(egg) => navigation.navigate('EggDetail', { eggId: egg.id })}
            />
          )}
        </QueryBoundary>
      ) : (
        <NotFoundState noun="hen" />
      )}
    </Screen>
  );
}
