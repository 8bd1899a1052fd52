import type {FC, PropsWithChildren} from 'react';
import {RawIntlProvider} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {ColorSchemeContext} from '../helpers/theme';
import {useIsTopView, ViewNameContext} from '../helpers/visibility';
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

const ViewContainer: FC<PropsWithChildren> = ({children}) => {
  const colorScheme = useAppSelector(selectColorScheme);
  // Android keeps the view under the definition sheet attached, where TalkBack would reach it.
  const isCovered = !useIsTopView();
  return (
    <View
      aria-hidden={isCovered}
      collapsable={false}
      style={StyleSheet.absoluteFill}>
      <ColorSchemeContext value={colorScheme}>{children}</ColorSchemeContext>
    </View>
  );
};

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
              <ViewContainer>{children}</ViewContainer>
            </ViewNameContext>
          </RawIntlProvider>
        </StoreProvider>
      </ServicesContext>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
