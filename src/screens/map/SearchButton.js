import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { radii, shadows } from '../../constants/theme';

function getButtonProps({ area, location, query }) {
  const isSearching = query.isLoading || (query.isPlaceholderData && query.isFetching);
  if (isSearching) return { label: 'Searching…', isLoading: true };
  if (area.hasMoved && !area.isTooLarge) {
    return { label: 'Search this area', icon: RotateCw, onPress: area.searchVisibleArea };
  }
  return location.isLocating ? { label: 'Finding you…', isLoading: true } : null;
}

/** Offers a new search once the map has moved, and shows one that is in progress. */
export function SearchButton(props) {
  const buttonProps = getButtonProps(props);
  return buttonProps && <Button variant="dark" isCompact style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', borderRadius: radii.round, ...shadows.floating },
});
