import { Pressable } from 'react-native';

const PRESSED_STYLE = { opacity: 0.6 };

/** A pressable area that dims while pressed. It is a button unless `role` says otherwise. */
export function Touchable({ style, ...props }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      {...props}
    />
  );
}
