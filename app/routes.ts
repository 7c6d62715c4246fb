import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RootStackParams = {
  Flock: undefined;
  HenForm: { henId?: string };
  HenDetail: { henId: string };
  HenHistory: { henId: string };
  /** Without `henId` the form shows the hen picker and returns to Compare. */
  NewEgg: { henId?: string };
  EditEgg: { eggId: string };
  EggDetail: { eggId: string };
  LogEggs: undefined;
  Compare: undefined;
  Settings: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;
