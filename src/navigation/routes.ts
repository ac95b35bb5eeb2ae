import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ReportScope } from '../core/reports/reportPeriods';
import type { DateRange, IsoMonth } from '../core/schema';

/** Opens Today on the current date. The scheme is declared in app.config.ts. */
export const TODAY_URL = 'wagenest://today';

export type TabParamList = {
  Today: undefined;
  Calendar: undefined;
  Helpers: undefined;
  /** `scope: 'due'` opens the report of every helper's ended, unclosed periods. */
  Reports: { scope: 'due' } | undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  HelperForm: { helperId: string } | undefined;
  HelperDetail: { helperId: string; month?: IsoMonth };
  Adjustments: { helperId: string };
  /** Reviews, shares and closes one open period. */
  ClosePeriod: { helperId: string; period: DateRange; includedAdvanceIds?: string[] };
  /** Closes every open period in `scope`, for one helper or all. */
  BatchClose: { scope: ReportScope; helperId?: string };
  SavedRecords: { helperId?: string };
  SalaryRecord: { helperId: string; salaryRecordId: string };
};

export type RootStackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootStackScreenProps<keyof RootStackParamList>
>;

// Types useNavigation() throughout the app.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
