import type { Scope } from '@consolidation/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Portfolio: undefined;
  /** `askSplit` is the id of a holding just saved whose closes jump. */
  Positions: (Scope & { askSplit?: string }) | undefined;
  Connections: undefined;
  Account: undefined;
};

export type StackParams = {
  Welcome: undefined;
  PasswordReset: undefined;
  Privacy: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Strategies: undefined;
  Institutions: undefined;
  Periods: undefined;
  Benchmarks: undefined;
  Statement: undefined;
  Asset: { id: string };
  HoldingForm: { id?: string; institution?: string } | undefined;
  Link: undefined;
  MarketData: undefined;
  InstitutionList: undefined;
  SyncFailures: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merging needs an interface
    interface RootParamList extends StackParams {}
  }
}
