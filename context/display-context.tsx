import { startOfDay } from 'date-fns/startOfDay';
import { addDays } from 'date-fns/addDays';
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AppState } from 'react-native';
import { toCalendarDate } from '@/lib/dates/calendar-date';
import type { DisplayOptions, Settings } from '@/lib/settings/settings';
import { useServices } from './app-services';
import { useRequiredContext } from './use-required-context';

const DisplayContext = createContext<DisplayOptions | null>(null);
DisplayContext.displayName = 'DisplayContext';

/** Updates at midnight, and on return to the foreground because background timers are suspended. */
function useToday(): string {
  const { getNow } = useServices();
  const [today, setToday] = useState(() => toCalendarDate(getNow()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function updateToday(): void {
      const now = getNow();
      setToday(toCalendarDate(now));
      clearTimeout(timer);
      timer = setTimeout(updateToday, startOfDay(addDays(now, 1)).getTime() - now.getTime());
    }
    updateToday();
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [getNow]);

  return today;
}

interface DisplayProviderProps {
  settings: Settings;
  children: ReactNode;
}

export function DisplayProvider({ settings, children }: DisplayProviderProps): ReactElement {
  const today = useToday();
  const display = useMemo(() => ({ ...settings, today }), [settings, today]);
  return <DisplayContext value={display}>{children}</DisplayContext>;
}

export function useDisplay(): DisplayOptions {
  return useRequiredContext(DisplayContext);
}
