import { createDrawerNavigator } from '@react-navigation/drawer';
import { useWindowDimensions } from 'react-native';

import { colors } from '../constants/theme';
import { DrawerMenu } from './DrawerMenu';
import { DRAWER_ROUTES } from './drawerRoutes';

const Drawer = createDrawerNavigator();
const MAX_DRAWER_WIDTH = 320;

export function MainDrawer() {
  const { width } = useWindowDimensions();
  const screenOptions = {
    headerShown: false,
    drawerType: 'front',
    overlayColor: colors.backdrop,
    overlayAccessibilityLabel: 'Close menu',
    drawerStyle: {
      width: Math.min(MAX_DRAWER_WIDTH, 0.85 * width),
      borderTopRightRadius: 0,
      borderBottomRightRadius: 0,
      backgroundColor: colors.primary,
    },
  };
  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={screenOptions}
    >
      {DRAWER_ROUTES.map(({ name, component }) => (
        <Drawer.Screen key={name} name={name} component={component} />
      ))}
    </Drawer.Navigator>
  );
}
