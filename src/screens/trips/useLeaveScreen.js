import { useNavigation } from '@react-navigation/native';

/** Returns a `goBack` for the end of an async action, during which the user may already have left. */
export function useLeaveScreen() {
  const navigation = useNavigation();
  return function leaveScreen() {
    if (navigation.isFocused()) navigation.goBack();
  };
}
