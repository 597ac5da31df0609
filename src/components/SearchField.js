import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors } from '../constants/theme';
import { getFrameStyle } from './form/Field';
import { INPUT_STYLE } from './form/TextField';
import { IconButton } from './IconButton';

export function SearchField({ placeholder, value, onChangeText, onClose }) {
  return (
    <View style={[getFrameStyle({}), styles.frame]}>
      <Search color={colors.textSecondary} size={18} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        autoFocus
        autoCorrect={false}
        returnKeyType="search"
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        style={INPUT_STYLE}
      />
      <IconButton icon={X} label="Close search" size={18} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 46, gap: 8, paddingRight: 0 },
});
