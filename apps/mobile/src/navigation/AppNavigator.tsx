import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { color } from '@/theme';
import { labelScreens } from './label-screens';
import { recordScreens } from './record-screens';
import { Tabs } from './Tabs';
import { unitScreens } from './unit-screens';

// On a phone this is the default. In a browser it takes the tabs that are not in front out of the keyboard's path.
if (Platform.OS === 'web') enableScreens();

const Stack = createNativeStackNavigator();
const screens = { Tabs, ...unitScreens, ...labelScreens, ...recordScreens };
const theme: Theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: color.ground, primary: color.accent } };

export function AppNavigator(): ReactElement {
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, screen]) => (
          <Stack.Screen key={name} name={name} component={screen as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
