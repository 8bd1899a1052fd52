import type {ReactElement} from 'react';
import type {ViewName} from '../services/Navigator';
import type {Services} from '../services/Services';
import type {AppStore} from '../store/createAppStore';
import {AdPrivacy} from '../views/ad-privacy/AdPrivacy';
import {Definition} from '../views/definition/Definition';
import {History} from '../views/history/History';
import {Licenses} from '../views/licenses/Licenses';
import {Review} from '../views/review/Review';
import {Scanner} from '../views/scanner/Scanner';
import {Search} from '../views/search/Search';
import {Settings} from '../views/settings/Settings';
import {StorageError} from '../views/storage-error/StorageError';
import {Tutorial} from '../views/tutorial/Tutorial';
import {Vocabulary} from '../views/vocabulary/Vocabulary';
import {launchApp} from './launchApp';
import {ViewProviders} from './ViewProviders';

export const registerViews = (store: AppStore, services: Services): void => {
  // With Metro's inline requires, `renderView` defers loading each view until it is first shown.
  const registerView = (name: ViewName, renderView: () => ReactElement) =>
    services.navigator.registerView(name, () => (
      <ViewProviders viewName={name} store={store} services={services}>
        {renderView()}
      </ViewProviders>
    ));

  registerView('Scanner', () => <Scanner />);
  registerView('Vocabulary', () => <Vocabulary />);
  registerView('History', () => <History />);
  registerView('Settings', () => <Settings />);
  registerView('Definition', () => <Definition />);
  registerView('Search', () => <Search />);
  registerView('Review', () => <Review />);
  registerView('Tutorial', () => <Tutorial />);
  registerView('AdPrivacy', () => <AdPrivacy />);
  registerView('Licenses', () => <Licenses />);
  registerView('StorageError', () => (
    <StorageError onRetry={() => launchApp(store)} />
  ));
};
