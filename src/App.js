import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ConfirmationHost } from './components/ConfirmationHost';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ErrorState } from './components/ErrorState';
import { Logo } from './components/illustrations/Logo';
import { ToastHost } from './components/ToastHost';
import { paperTheme } from './constants/paperTheme';
import { colors } from './constants/theme';
import { AccountProvider } from './context/AccountProvider';
import { RuntimeContext } from './context/RuntimeContext';
import { SignedInNavigator } from './navigation/SignedInNavigator';
import { SignedOutNavigator } from './navigation/SignedOutNavigator';

/** Continues the native splash screen while the account opens. */
function Splash() {
  return (
    <View style={styles.splash}>
      <Logo size={96} />
    </View>
  );
}

function restoreSession(runtime) {
  // The failure is also published in `runtime.store`, and shown from there.
  runtime.getAccount().catch((error) => console.error('Opening the account failed', error));
}

function SessionRouter({ runtime }) {
  const { status, account, error } = useStore(runtime.store);
  useEffect(() => {
    restoreSession(runtime);
    // iOS also mounts this in a background launch, when the keychain can still be locked.
    return runtime.adapters.appState.subscribeToForeground(() => restoreSession(runtime));
  }, [runtime]);

  if (status === 'loading') return <Splash />;
  if (status === 'failed')
    return <ErrorState error={error} onRetry={() => restoreSession(runtime)} />;
  if (status === 'signedOut') return <SignedOutNavigator />;
  return (
    <AccountProvider key={account.userId} account={account} fallback={<Splash />}>
      <SignedInNavigator />
    </AccountProvider>
  );
}

export function App({ runtime }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider theme={paperTheme}>
            <RuntimeContext value={runtime}>
              <StatusBar style="light" />
              <ErrorBoundary>
                <SessionRouter runtime={runtime} />
              </ErrorBoundary>
              <ConfirmationHost />
              <ToastHost />
            </RuntimeContext>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.screen },
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
});
