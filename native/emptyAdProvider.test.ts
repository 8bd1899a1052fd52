import {emptyAdProvider} from './emptyAdProvider';

it('never has an ad', async () => {
  expect(await emptyAdProvider.isLoaded({personalizedAds: false})).toBe(false);
});

it('rejects show', async () => {
  await expect(emptyAdProvider.show()).rejects.toThrow(
    'No interstitial is loaded',
  );
});
