import { StyleSheet, View } from 'react-native';

import { colors } from '../constants/theme';
import { Header } from './Header';

/** The frame of every screen: the red Header, which takes the other props, above `children`. */
export function Screen({ children, backgroundColor = colors.screen, ...headerProps }) {
  return (
    <View style={[styles.screen, { backgroundColor }]}>
      <Header {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
