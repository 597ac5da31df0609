import { DrawerActions, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import X from 'lucide-react-native/icons/x';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const LEADING_BUTTONS = {
  back: { icon: ArrowLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
  menu: { icon: Menu, label: 'Open menu' },
};

/** `leading` is 'back', 'close' or 'menu'; `actions` lists `{ icon, label, onPress }` or false. */
export function Header({ title, subtitle, leading = 'back', actions = [] }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  function pressLeading() {
    Keyboard.dismiss();
    if (leading === 'menu') navigation.dispatch(DrawerActions.openDrawer());
    else navigation.goBack();
  }

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.row}>
        <IconButton {...LEADING_BUTTONS[leading]} color={colors.onPrimary} onPress={pressLeading} />
        <View style={styles.titles}>
          <AppText role="heading" variant="title" color={colors.onPrimary} numberOfLines={1}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color={colors.onPrimary} numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actions.filter(Boolean).map((action) => (
          <IconButton key={action.label} {...action} color={colors.onPrimary} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.primary },
  row: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs + 2,
  },
  titles: { flex: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
