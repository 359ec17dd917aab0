import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import PaletteProvider from './context/PaletteProvider.js';
import { QuestionProvider } from './context/QuestionContext.js';
import { ServicesProvider } from './context/ServicesContext.js';
import StoreProvider from './context/StoreProvider.js';
import { WorkspaceProvider } from './context/WorkspaceContext.js';
import CrashBoundary from './controls/CrashBoundary.js';
import Toasts from './controls/Toasts.js';
import AccountGate from './navigation/AccountGate.js';

const App = ({ services }) => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ServicesProvider services={services}>
        <PaletteProvider>
          <CrashBoundary>
            <StoreProvider>
              <WorkspaceProvider>
                <QuestionProvider>
                  <StatusBar barStyle="light-content" />
                  <AccountGate />
                  <Toasts />
                </QuestionProvider>
              </WorkspaceProvider>
            </StoreProvider>
          </CrashBoundary>
        </PaletteProvider>
      </ServicesProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
