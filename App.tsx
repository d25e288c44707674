import { NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppState, StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppContext, type AppDependencies } from './src/hooks/appContext';
import { useServices } from './src/hooks/useServices';
import { RootNavigator } from './src/navigation/RootNavigator';
import { useNavigationTheme } from './src/navigation/useNavigationTheme';
import { AppPrompts } from './src/screens/launch/AppPrompts';
import { NewerVersionScreen } from './src/screens/launch/NewerVersionScreen';
import { RecoveryScreen } from './src/screens/launch/RecoveryScreen';
import { createThemedStyles, UiProvider, useTheme } from './src/ui';

export function App({ store, services }: AppDependencies) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const dependencies = useMemo(() => ({ store, services }), [store, services]);
  const status = useStore(store, state => state.status);

  useEffect(() => {
    if (status !== 'loading') {
      services.splash.hide();
    }
  }, [status, services]);

  useEffect(() => {
    // A voice command can start the process long before the view mounts.
    if (store.getState().status !== 'loading') {
      store.actions.refreshDeviceState();
    }
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        store.actions.refreshDeviceState();
      }
    });
    return () => subscription.remove();
  }, [store]);

  return (
    <AppContext value={dependencies}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <ErrorBoundary FallbackComponent={RecoveryScreen}>
              {status === 'ready' && <AppContent />}
              {status === 'newerVersion' && <NewerVersionScreen />}
            </ErrorBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}

function AppContent() {
  const { Host: PickerHost } = useServices().dateTimePicker;
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <UiProvider>
        <RootNavigator />
        <AppPrompts />
        {PickerHost && <PickerHost />}
      </UiProvider>
    </NavigationContainer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
