import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { OptionSheet } from '../../../components/OptionSheet';
import { colors, radii, sizes, spacing } from '../../../constants/theme';
import { showToast } from '../../../feedback/toast';
import { useNavigationApps } from '../../../hooks/useNavigationApps';

/** Asks which app to use the first time, and afterwards opens that one. */
export function NavigateButton({ place }) {
  const { apps, preferredApp, navigate } = useNavigationApps();
  const [isChoosing, setIsChoosing] = useState(false);

  function pressNavigate() {
    if (preferredApp) navigate(preferredApp, place);
    else if (apps.length > 0) setIsChoosing(true);
    else showToast('Install a navigation app to get directions.', { isError: true });
  }

  return (
    <View style={styles.row}>
      <Button
        icon={Navigation}
        label={preferredApp ? `Navigate · ${preferredApp.name}` : 'Navigate'}
        style={styles.button}
        onPress={pressNavigate}
      />
      {preferredApp ? (
        <IconButton
          icon={ChevronDown}
          label="Choose another navigation app"
          color={colors.primaryDark}
          style={styles.chooser}
          onPress={() => setIsChoosing(true)}
        />
      ) : null}
      <OptionSheet
        title="Navigate with"
        options={apps.map((app) => ({ value: app.id, label: app.name, icon: Navigation }))}
        value={preferredApp?.id}
        isOpen={isChoosing}
        onSelect={(appId) =>
          navigate(
            apps.find(({ id }) => id === appId),
            place,
          )
        }
        onClose={() => setIsChoosing(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
  chooser: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.control,
    backgroundColor: colors.primaryTint,
  },
});
