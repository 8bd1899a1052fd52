import {createNativeServices} from './createNativeServices';

it('provides the bundled dictionary', () => {
  const {dictionary} = createNativeServices();

  expect(dictionary.lookUpWord('fox').entry.headword).toBe('fox');
});

it('provides storage that outlives the services', async () => {
  await createNativeServices().storage.setItem('settings', '{}');

  expect(await createNativeServices().storage.getItem('settings')).toBe('{}');
});
