import type {FC, PropsWithChildren} from 'react';
import {RawIntlProvider} from 'react-intl';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {ColorSchemeContext} from '../helpers/theme';
import {ViewNameContext} from '../helpers/visibility';
import type {ViewName} from '../services/Navigator';
import type {Services} from '../services/Services';
import {ServicesContext} from '../services/ServicesContext';
import {selectColorScheme} from '../store/appearance';
import type {AppStore} from '../store/createAppStore';
import {useAppSelector} from '../store/hooks';
import {intl} from './intl';

interface Props extends PropsWithChildren {
  viewName: ViewName;
  store: AppStore;
  services: Services;
}

const ColorSchemeProvider: FC<PropsWithChildren> = ({children}) => (
  <ColorSchemeContext value={useAppSelector(selectColorScheme)}>
    {children}
  </ColorSchemeContext>
);

/** Each view is a separate React root, so each needs every provider. */
export const ViewProviders: FC<Props> = ({
  viewName,
  store,
  services,
  children,
}) => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <RawIntlProvider value={intl}>
            <ViewNameContext value={viewName}>
              <ColorSchemeProvider>{children}</ColorSchemeProvider>
            </ViewNameContext>
          </RawIntlProvider>
        </StoreProvider>
      </ServicesContext>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
