import {FakeAdProvider} from '../../FakeAdProvider';
import {FakeBillingProvider} from '../../FakeBillingProvider';
import {TestAd} from '../../TestAd';
import {getOption} from '../previewOptions';
import {pushModal, removeModal} from '../viewStack';
import {browserStorage} from './storage';

const presentTestAd = () =>
  new Promise<void>(resolve => {
    const closeAd = () => {
      removeModal('TestAd');
      resolve();
    };
    pushModal({
      name: 'TestAd',
      content: <TestAd onClose={closeAd} />,
      isTransparent: false,
    });
  });

export const adProvider = new FakeAdProvider(presentTestAd);
export const billingProvider = new FakeBillingProvider(browserStorage);

export const applyProviderModes = () => {
  adProvider.mode = getOption('ad');
  billingProvider.mode = getOption('billing');
};
