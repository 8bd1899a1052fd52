import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {backButton} from '../tests/mocks/backHandler';
import {runEntryPoint} from '../tests/mocks/navigation';
import {describeOnPlatform} from '../tests/setup/describeOnPlatform';
import {presentTestAd, registerTestAd} from './testAdModal';

let onResolved;

beforeEach(async () => {
  onResolved = jest.fn();
  await runEntryPoint(() => {
    registerTestAd();
    presentTestAd().then(onResolved);
  });
});

const pressClose = () =>
  fireEventAsync.press(screen.getByRole('button', {name: 'Close ad'}));

it('stays pending while the ad is open', () => {
  expect(screen.getByText('Test ad')).toBeVisible();
  expect(onResolved).not.toHaveBeenCalled();
});

it('dismisses the ad and resolves when the user closes it', async () => {
  await pressClose();

  expect(screen.queryByText('Test ad')).toBeNull();
  expect(onResolved).toHaveBeenCalledTimes(1);
});

describeOnPlatform('android', () => {
  it('closes on the back button', async () => {
    await act(async () => backButton.press());

    expect(screen.queryByText('Test ad')).toBeNull();
  });

  it('removes its back listener after it closes', async () => {
    await pressClose();

    backButton.press();

    expect(backButton.hasExitedApp).toBe(true);
  });
});
