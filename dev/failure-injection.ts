import type { AppServices } from '@/context/app-services';

const rejectCall = (): Promise<never> => Promise.reject(new Error('Injected preview failure'));
const stallCall = (): Promise<never> => new Promise(() => undefined);

/** Makes one kind of call fail or stall, to show a state that a browser cannot otherwise reach. */
export function injectFailure(services: AppServices, failureName: string | null): AppServices {
  const overrideRepository = (overrides: Partial<AppServices['repository']>): AppServices => ({
    ...services,
    repository: { ...services.repository, ...overrides },
  });
  switch (failureName) {
    case 'open':
      return overrideRepository({ getSettings: rejectCall });
    case 'read':
      return overrideRepository({ listEggsByHen: rejectCall });
    case 'write':
      return overrideRepository({
        saveHen: rejectCall,
        saveEggs: rejectCall,
        readSnapshot: rejectCall,
      });
    case 'stall':
      return overrideRepository({
        listEggsByHen: stallCall,
        importRecords: stallCall,
        readSnapshot: stallCall,
      });
    case 'missing':
      return overrideRepository({ listEggsByIds: () => Promise.resolve([]) });
    case 'photo':
      return {
        ...services,
        photoPicker: {
          pickPhoto: () => Promise.resolve({ status: 'denied' }),
          openPermissionSettings: () => Promise.resolve(),
        },
      };
    default:
      return services;
  }
}
