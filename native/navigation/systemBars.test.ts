import {act} from '@testing-library/react-native';
import {Navigation} from 'react-native-navigation';
import {recreateActivity} from '../../tests/mocks/navigation';
import {describeOnPlatform} from '../../tests/setup/describeOnPlatform';
import {launchNavigator} from '../../tests/setup/launchNavigator';

const DARK_STYLE = {contentScheme: 'dark', backgroundColor: '#101010'};

let navigator;

beforeEach(async () => {
  navigator = await launchNavigator();
});

afterEach(() => jest.restoreAllMocks());

it.each([
  ['light', 'dark', '#FFFFFF00'],
  ['dark', 'light', '#00000000'],
])(
  'over %s content defaults to %s icons',
  (contentScheme, style, backgroundColor) => {
    const setDefaultOptions = jest.spyOn(Navigation, 'setDefaultOptions');

    act(() => navigator.setSystemBarStyle({...DARK_STYLE, contentScheme}));

    expect(setDefaultOptions.mock.lastCall[0]).toMatchObject({
      statusBar: {style},
      navigationBar: {backgroundColor},
    });
  },
);

it('updates the current tab and each open modal', async () => {
  act(() => navigator.switchTab('History'));
  await act(() => navigator.showModal('Definition'));
  const mergeOptions = jest.spyOn(Navigation, 'mergeOptions');

  act(() => navigator.setSystemBarStyle(DARK_STYLE));

  expect(mergeOptions.mock.calls).toMatchObject([
    ['History', {statusBar: {style: 'light'}}],
    ['Definition', {statusBar: {style: 'light'}}],
  ]);
});

it('applies the style to a tab that becomes current later', () => {
  act(() => navigator.setSystemBarStyle(DARK_STYLE));
  const mergeOptions = jest.spyOn(Navigation, 'mergeOptions');

  act(() => navigator.switchTab('History'));

  expect(mergeOptions.mock.lastCall).toMatchObject([
    'History',
    {statusBar: {style: 'light'}},
  ]);
});

it('derives the navigation bar of Definition from the background color', async () => {
  act(() =>
    navigator.setSystemBarStyle({...DARK_STYLE, backgroundColor: '#F6F4EE'}),
  );
  const mergeOptions = jest.spyOn(Navigation, 'mergeOptions');

  await act(() => navigator.showModal('Definition'));

  expect(mergeOptions.mock.lastCall).toMatchObject([
    'Definition',
    {navigationBar: {backgroundColor: '#F6F4EE00'}},
  ]);
});

it('restores the navigation bar after a dismissal', async () => {
  act(() => navigator.setSystemBarStyle(DARK_STYLE));
  await act(() => navigator.showModal('Definition'));
  const mergeOptions = jest.spyOn(Navigation, 'mergeOptions');

  await act(() => navigator.dismissModal('Definition'));

  expect(mergeOptions.mock.lastCall).toMatchObject([
    'Scanner',
    {navigationBar: {backgroundColor: '#00000000'}},
  ]);
});

it('keeps an open Definition transparent', async () => {
  await act(() => navigator.showModal('Definition'));
  const mergeOptions = jest.spyOn(Navigation, 'mergeOptions');

  act(() => navigator.setSystemBarStyle(DARK_STYLE));

  expect(mergeOptions.mock.lastCall[1]).not.toHaveProperty('layout');
});

describeOnPlatform('android', () => {
  it('sends the default options to a new Activity', async () => {
    act(() => navigator.setSystemBarStyle(DARK_STYLE));
    const setDefaultOptions = jest.spyOn(Navigation, 'setDefaultOptions');

    await recreateActivity();

    expect(setDefaultOptions.mock.lastCall[0].layout.backgroundColor).toBe(
      '#101010',
    );
  });
});
