import { useDrawerStatus } from '@react-navigation/drawer';
import Crown from 'lucide-react-native/icons/crown';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { Badge } from '../components/Badge';
import { Logo } from '../components/illustrations/Logo';
import { Touchable } from '../components/Touchable';
import { colors, radii, sizes, spacing } from '../constants/theme';
import { useIsPremium, useUser } from '../context/AccountContext';
import { usePendingTripCount } from '../hooks/useTrips';
import { DRAWER_ROUTES } from './drawerRoutes';
import { SyncStatusLine } from './SyncStatusLine';

function MenuItem({ label, icon: Icon, count, isActive, onPress }) {
  return (
    <Touchable
      role="menuitem"
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.item, isActive && styles.activeItem]}
    >
      <Icon color={colors.onPrimary} size={22} />
      <AppText variant="bodyStrong" color={colors.onPrimary} style={styles.itemLabel}>
        {label}
      </AppText>
      {count > 0 ? <Badge tone="primary" label={String(count)} style={styles.badge} /> : null}
    </Touchable>
  );
}

export function DrawerMenu({ state, navigation }) {
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const user = useUser();
  const isPremium = useIsPremium();
  const countsByRoute = { Trips: usePendingTripCount() };
  const activeName = state.routes[state.index].name;

  function openRoute(name) {
    navigation.navigate(name);
    navigation.closeDrawer();
  }

  return (
    <ScrollView
      aria-hidden={!isOpen}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <View style={styles.header}>
        <Logo size={48} />
        <AppText variant="title" color={colors.onPrimary}>
          Kilomark
        </AppText>
        <View style={styles.identity}>
          <AppText
            variant="secondary"
            color={colors.onPrimary}
            numberOfLines={1}
            style={styles.email}
          >
            {user.email ?? user.displayName}
          </AppText>
          {isPremium ? (
            <Badge icon={Crown} tone="primary" label="Premium" style={styles.badge} />
          ) : null}
        </View>
      </View>
      <View role="menu" style={styles.menu}>
        {DRAWER_ROUTES.map(({ name, label, icon }) => (
          <MenuItem
            key={name}
            label={label}
            icon={icon}
            count={countsByRoute[name]}
            isActive={name === activeName}
            onPress={() => openRoute(name)}
          />
        ))}
      </View>
      <SyncStatusLine />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: {
    gap: spacing.xs + 2,
    padding: spacing.xl,
    borderBottomWidth: 1,
    borderBottomColor: colors.onPrimaryDivider,
  },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  email: { flexShrink: 1 },
  badge: { backgroundColor: colors.card },
  menu: { flexGrow: 1, padding: spacing.md },
  item: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
  },
  activeItem: { backgroundColor: colors.primaryDeep },
  itemLabel: { flex: 1 },
});
