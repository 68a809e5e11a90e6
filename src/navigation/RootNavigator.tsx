import { createDrawerNavigator } from '@react-navigation/drawer';
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CalendarScreen } from '@/screens/Calendar/CalendarScreen';
import { CombosScreen } from '@/screens/Combos/CombosScreen';
import { ComposeScreen } from '@/screens/Compose/ComposeScreen';
import { EditorScreen } from '@/screens/Editor/EditorScreen';
import { HistoryScreen } from '@/screens/History/HistoryScreen';
import { HomeScreen } from '@/screens/Home/HomeScreen';
import { RunScreen } from '@/screens/Run/RunScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
import { SummaryScreen } from '@/screens/Summary/SummaryScreen';
import { TimerScreen } from '@/screens/Timer/TimerScreen';
import { useAppModel } from '@/state/AppModelContext';
import { createNavigationTheme } from '@/theme/libraryThemes';
import { SCRIM_COLOR } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';

import { DrawerMenu } from './DrawerMenu';
import type { DrawerRoutes, StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();
const Drawer = createDrawerNavigator<DrawerRoutes>();

export function RootNavigator(): ReactNode {
  const palette = usePalette();
  const navigationRef = useNavigationContainerRef();
  const { telemetry } = useAppModel();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={createNavigationTheme(palette)}
      onStateChange={() => telemetry.setRouteName(navigationRef.getCurrentRoute()?.name)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Main" component={DrawerNavigator} />
        <Stack.Screen name="Compose" component={ComposeScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Run" component={RunScreen} options={{ animation: 'fade' }} />
        <Stack.Screen name="Summary" component={SummaryScreen} />
        <Stack.Screen name="Combos" component={CombosScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function DrawerNavigator(): ReactNode {
  return (
    <Drawer.Navigator
      drawerContent={({ state, navigation }) => (
        <DrawerMenu activeRouteName={state.routes[state.index]?.name} navigation={navigation} />
      )}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: styles.drawer,
        overlayStyle: styles.overlay,
      }}
    >
      <Drawer.Screen name="Home" component={HomeScreen} />
      <Drawer.Screen name="Timer" component={TimerScreen} />
      <Drawer.Screen name="History" component={HistoryScreen} />
      <Drawer.Screen name="Calendar" component={CalendarScreen} />
      <Drawer.Screen name="Settings" component={SettingsScreen} />
    </Drawer.Navigator>
  );
}

const styles = StyleSheet.create({
  overlay: { backgroundColor: SCRIM_COLOR },
  drawer: { width: 280, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
});
