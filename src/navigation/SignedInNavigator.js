import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';

import { SheetHost } from '../components/Sheet';
import { useAccount } from '../context/AccountContext';
import { startAccountTasks } from '../services/accountTasks';
import { MainDrawer } from './MainDrawer';
import { navigationTheme } from './navigationTheme';
import { STACK_ROUTES } from './stackRoutes';

const Stack = createNativeStackNavigator();

export function SignedInNavigator() {
  const account = useAccount();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return undefined;
    return startAccountTasks(account, { navigate: navigationRef.navigate });
  }, [account, isReady, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Main" component={MainDrawer} />
          {STACK_ROUTES.map((route) => (
            <Stack.Screen key={route.name} {...route} />
          ))}
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
