import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  type InitialState,
  NavigationContainer,
  useFocusEffect,
  useNavigation,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  type FC,
  type ReactElement,
  type RefObject,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { entriesOf } from '../../domain/collections';
import { Dock } from '../components/home/Dock';
import { COLORS } from '../constants/theme';
import { useEnvironment } from '../context/EnvironmentContext';
import { useWording } from '../context/LocaleContext';
import { useAccountListener } from '../hooks/account/useAccount';
import { useOutboxSender } from '../hooks/chat/useOutbox';
import { useAlertListener } from '../hooks/inbox/useAlerts';
import { useNewsRefresh } from '../hooks/inbox/useNewsRefresh';
import { launchStore } from '../services/storage/stores';
import { IntentProvider } from './IntentProvider';
import { linksFor } from './links';
import type { Routes, TabRoutes } from './routes';
import { STACK_SCREENS, TAB_SCREENS } from './screens';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<Routes>();

const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: COLORS.page,
    card: COLORS.page,
    primary: COLORS.action,
  },
};
const OWN_HEADERS = { headerShown: false };
/** iOS 26 goes back on a swipe from anywhere, which competes with a gallery's. */
const EDGE_SWIPE = { ...OWN_HEADERS, fullScreenGestureEnabled: false };
const AT_HOME: InitialState = { routes: [{ name: 'Tabs' }] };

const renderDock = (props: BottomTabBarProps): ReactElement => (
  <Dock {...props} />
);

/** Under a link, Home reads and draws nothing until the user comes back to it. */
const Tabs: FC = () => {
  const [seen, setSeen] = useState(useNavigation().isFocused);
  useFocusEffect(useCallback(() => setSeen(true), []));
  return seen ? (
    <Tab.Navigator screenOptions={OWN_HEADERS} tabBar={renderDock}>
      {entriesOf(TAB_SCREENS).map(([name, load]) => (
        <Tab.Screen key={name} name={name} getComponent={load} />
      ))}
    </Tab.Navigator>
  ) : null;
};

/** What runs for a signed-in user, whichever screen is open. */
const Background: FC = () => {
  useAccountListener();
  useNewsRefresh();
  useOutboxSender();
  useAlertListener();
  return null;
};

export interface NavigationProps {
  /** The link that launched the app opens once, not again after a sign-out or a crash. */
  hasLaunched: RefObject<boolean>;
}

export const Navigation: FC<NavigationProps> = ({ hasLaunched }) => {
  const { device, settings } = useEnvironment();
  const { t } = useWording();
  const [linking] = useState(() => linksFor(settings.linkOrigin));
  const [initialState] = useState(() => {
    const state = hasLaunched.current ? AT_HOME : launchStore().peek()?.resume;
    hasLaunched.current = true;
    return state ?? undefined;
  });
  useEffect(() => {
    void launchStore().update(launch => ({ ...launch, resume: null }));
  }, []);

  return (
    <NavigationContainer
      theme={THEME}
      direction={device.direction}
      linking={linking}
      initialState={initialState}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <IntentProvider>
        <Background />
        <BottomSheetModalProvider>
          <Stack.Navigator screenOptions={EDGE_SWIPE}>
            <Stack.Screen name="Tabs" component={Tabs} />
            {entriesOf(STACK_SCREENS).map(([name, load]) => (
              <Stack.Screen key={name} name={name} getComponent={load} />
            ))}
          </Stack.Navigator>
        </BottomSheetModalProvider>
      </IntentProvider>
    </NavigationContainer>
  );
};
