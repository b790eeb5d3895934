import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Photo } from '../src/domain/attack';
import type { EpochDay } from '../src/domain/time/calendar';

export type TabParamList = {
  Diary: undefined;
  Insights: undefined;
  Reports: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  ConditionType: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Logs a new attack when `attackId` is absent. */
  AttackForm: { attackId?: string };
  AttackDetail: { attackId: string };
  PhotoViewer: { photos: Photo[]; initialIndex: number };
  Day: { day: EpochDay };
  CreatePdf: undefined;
  CreateCsv: undefined;
  Triggers: undefined;
  Medications: undefined;
  Backup: undefined;
  Restore: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
