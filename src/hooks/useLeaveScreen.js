import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * Returns `leaveScreen()`, for the end of an async action. It removes this screen and no other,
 * also when the user has left it meanwhile or a notification has opened another above it.
 */
export function useLeaveScreen() {
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  return useCallback(() => {
    const stack = navigation.getState();
    if (!stack.routes.some(({ key }) => key === routeKey)) return;
    // With a target, the stack removes the route that dispatched the action, not its top route.
    navigation.dispatch({ ...CommonActions.goBack(), target: stack.key });
  }, [navigation, routeKey]);
}
