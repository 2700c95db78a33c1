import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import ErrorBoundary from './components/common/ErrorBoundary';
import Toaster from './components/common/Toaster';
import {ServicesContext} from './context/ServicesContext';
import {SessionProvider} from './context/SessionContext';
import RootNavigator from './navigator/RootNavigator';
import {colors} from './theme';

/** `services` holds the platform adapters. `children` render above every screen. */
export default function App({services, children}) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <ErrorBoundary>
            <SessionProvider>
              <RootNavigator />
              {children}
            </SessionProvider>
          </ErrorBoundary>
          <Toaster />
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.background},
});
