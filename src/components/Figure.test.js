import { render, screen } from '@testing-library/react-native';
import { StyleSheet, Text } from 'react-native';

import { Figure } from './Figure';

test('neither a fitted figure nor its unit has a fixed line height', () => {
  render(<Figure value="59,100" unit="km" style={{ lineHeight: 26 }} />);
  const styles = screen
    .UNSAFE_getAllByType(Text)
    .map(({ props }) => StyleSheet.flatten(props.style));
  expect(styles.map(({ lineHeight }) => lineHeight)).toEqual([undefined, undefined]);
});
