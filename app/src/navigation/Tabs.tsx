import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import { useTheme } from 'styled-components/native';
import { Glyph } from '../components/common/Glyph';
import { TYPE_SIZE, TYPEFACE } from '../constants/look';
import { useWording } from '../contexts/WordingProvider';
import { useAccountLanguage } from '../hooks/useAccount';
import { useSyncWatch } from '../hooks/useConnections';
import { useNoticeDelivery } from '../hooks/useNotices';
import { useWarmUp } from '../hooks/usePortfolio';
import { useReachabilityWatch } from '../hooks/useReachability';
import { ConnectionsScreen } from '../screens/connections/ConnectionsScreen';
import { PortfolioScreen } from '../screens/portfolio/PortfolioScreen';
import { PositionsScreen } from '../screens/positions/PositionsScreen';
import { AccountScreen } from '../screens/settings/AccountScreen';
import type { TabParams } from './routeParams';

// Off by default on the web, where a tab behind the open one would stay within the keyboard's reach.
if (Platform.OS === 'web') enableScreens();

const Tab = createBottomTabNavigator<TabParams>();

const GLYPHS = { Portfolio: 'home', Positions: 'list', Connections: 'link', Account: 'settings' } as const;

/** What goes on for as long as someone is signed in. It is a component of its own so that it renders nothing else. */
function BackgroundWork() {
  useAccountLanguage();
  useReachabilityWatch();
  useSyncWatch();
  useNoticeDelivery();
  useWarmUp();
  return null;
}

export function Tabs() {
  const { t } = useWording();
  const { ink } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <BackgroundWork />
      <Tab.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          tabBarHideOnKeyboard: true,
          tabBarLabelPosition: 'below-icon',
          tabBarInactiveTintColor: ink.soft,
          tabBarAllowFontScaling: false,
          tabBarStyle: { height: 60 + bottom },
          tabBarLabelStyle: {
            fontFamily: TYPEFACE.medium,
            fontSize: TYPE_SIZE.caption,
            lineHeight: 16,
            marginHorizontal: -5,
            maxWidth: 120,
          },
          tabBarIcon: ({ focused, color }) => (
            <Glyph
              name={focused ? GLYPHS[route.name] : `${GLYPHS[route.name]}-outline`}
              size={24}
              color={color}
            />
          ),
        })}
      >
        <Tab.Screen
          name="Portfolio"
          getComponent={() => PortfolioScreen}
          options={{ title: t('screen.home') }}
        />
        <Tab.Screen
          name="Positions"
          getComponent={() => PositionsScreen}
          options={{ title: t('screen.positions') }}
        />
        <Tab.Screen
          name="Connections"
          getComponent={() => ConnectionsScreen}
          options={{ title: t('screen.connections') }}
        />
        <Tab.Screen
          name="Account"
          getComponent={() => AccountScreen}
          options={{ title: t('screen.settings') }}
        />
      </Tab.Navigator>
    </>
  );
}
