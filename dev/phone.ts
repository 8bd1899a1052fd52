import {startApp} from '../app/startApp';
import {createNativeServices} from '../native/createNativeServices';
import {FakeAdProvider} from './FakeAdProvider';
import {FakeBillingProvider} from './FakeBillingProvider';
import {presentTestAd, registerTestAd} from './testAdModal';

const services = createNativeServices();

registerTestAd();
startApp({
  ...services,
  adProvider: new FakeAdProvider(presentTestAd),
  billingProvider: new FakeBillingProvider(services.storage),
});
