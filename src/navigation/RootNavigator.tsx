import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useTheme } from '../contexts/ThemeContext';
import { useAppSelector } from '../hooks/useAppStore';
import { AboutScreen } from '../screens/about/AboutScreen';
import { LicenseScreen } from '../screens/about/LicenseScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { ButtonEditorScreen } from '../screens/editor/ButtonEditorScreen';
import { LoadingScreen } from '../screens/loading/LoadingScreen';
import { ResultDetailScreen } from '../screens/resultDetail/ResultDetailScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { selectLoadStatus } from '../store/selectors';
import type { RootParamList, TabParamList } from './routes';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<RootParamList>();
const Tabs = createBottomTabNavigator<TabParamList>();

function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Buttons" component={DashboardScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

export function RootNavigator() {
  const { isDark, colors } = useTheme();
  const isLoading = useAppSelector((state) => selectLoadStatus(state) === 'loading');
  if (isLoading) {
    return <LoadingScreen />;
  }

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="ButtonEditor"
          component={ButtonEditorScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="ResultDetail" component={ResultDetailScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="License" component={LicenseScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
