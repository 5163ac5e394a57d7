import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { StackParams } from './routeParams';

/** The web app's addresses. They sit under /app, clear of the API's routes. */
export const addresses = (signedIn: boolean): LinkingOptions<StackParams> => ({
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: signedIn ? 'Tabs' : 'Welcome',
    screens: signedIn
      ? {
          Tabs: {
            screens: {
              Portfolio: '',
              Positions: 'app/positions',
              Connections: 'app/connections',
              Account: 'app/settings',
            },
          },
          Strategies: 'app/strategies',
          Institutions: 'app/institutions',
          Periods: 'app/periods',
          Benchmarks: 'app/benchmarks',
          Statement: 'app/statement',
          Asset: 'app/asset/:id',
          HoldingForm: 'app/holding/:id?',
          Link: 'app/link',
          Privacy: 'app/privacy',
          MarketData: 'app/operator/market-data',
          InstitutionList: 'app/operator/institutions',
          SyncFailures: 'app/operator/sync-failures',
        }
      : { Welcome: '', PasswordReset: 'app/reset', Privacy: 'app/privacy' },
  },
});
