import type { NavigatorScreenParams } from '@react-navigation/native';

import type { DateRange } from '../core/schema';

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
  HelperDetail: { helperId: string };
  /** Reviews, shares and closes one open period. */
  ClosePeriod: { helperId: string; period: DateRange };
  SalaryRecord: { helperId: string; salaryRecordId: string };
};
