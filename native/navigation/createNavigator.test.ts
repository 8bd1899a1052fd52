import {act, screen} from '@testing-library/react-native';
import {Navigation} from 'react-native-navigation';
import {TAB_NAMES} from '../../services/Navigator';
import {backButton} from '../../tests/mocks/backHandler';
import {getVisibleView, recreateActivity} from '../../tests/mocks/navigation';
import {describeOnPlatform} from '../../tests/setup/describeOnPlatform';
import {launchNavigator} from '../../tests/setup/launchNavigator';

let navigator;

const getVisibleViewName = () => getVisibleView().getByText(/./).props.children;

const createPendingPromise = () => new Promise(() => {});

beforeEach(async () => {
  navigator = await launchNavigator();
});

afterEach(() => jest.restoreAllMocks());

describe('roots and tabs', () => {
  it('starts the tabs on Scanner', () => {
    expect(getVisibleViewName()).toBe('Scanner');
  });

  it.each(TAB_NAMES)('switches from History to %s', name => {
    act(() => navigator.switchTab('History'));

    act(() => navigator.switchTab(name));

    expect(getVisibleViewName()).toBe(name);
  });

  it('replaces the tabs with a single view', async () => {
    await act(() => navigator.setRoot('Tutorial'));

    expect(screen.root).toHaveTextContent('Tutorial');
  });

  it('dismisses open modals when it replaces the root', async () => {
    const dismissAllModals = jest.spyOn(Navigation, 'dismissAllModals');
    await act(() => navigator.showModal('Search'));

    await act(() => navigator.setRoot('Tutorial'));

    expect(dismissAllModals).toHaveBeenCalledTimes(1);
  });
});

describe('modals', () => {
  it('returns to the modal beneath a dismissed one', async () => {
    await act(() => navigator.showModal('Search'));
    await act(() => navigator.showModal('Definition'));

    await act(() => navigator.dismissModal('Definition'));

    expect(getVisibleViewName()).toBe('Search');
  });

  it('shows a modal again after its dismissal', async () => {
    await act(() => navigator.showModal('Definition'));
    await act(() => navigator.dismissModal('Definition'));

    await act(() => navigator.showModal('Definition'));

    expect(getVisibleViewName()).toBe('Definition');
  });

  it('resolves the dismissal of a modal that is not open', async () => {
    await expect(navigator.dismissModal('Search')).resolves.toBeUndefined();
  });

  it('defers a dismissal until the presentation ends', async () => {
    jest.spyOn(Navigation, 'showModal').mockReturnValue(createPendingPromise());
    const dismissModal = jest.spyOn(Navigation, 'dismissModal');

    await act(async () => {
      navigator.showModal('Search');
      navigator.dismissModal('Search');
    });

    expect(dismissModal).not.toHaveBeenCalled();
  });

  it('runs the transition after a failed one', async () => {
    jest
      .spyOn(Navigation, 'showModal')
      .mockRejectedValueOnce(new Error('No Activity'));
    await expect(navigator.showModal('Search')).rejects.toThrow('No Activity');

    await act(() => navigator.showModal('Definition'));

    expect(getVisibleViewName()).toBe('Definition');
  });

  it.each([
    ['Definition', 'overCurrentContext'],
    ['Search', 'fullScreen'],
  ])(
    'presents %s as %s without native dismissal',
    async (name, modalPresentationStyle) => {
      const showModal = jest.spyOn(Navigation, 'showModal');

      await act(() => navigator.showModal(name));

      expect(showModal.mock.lastCall[0].component.options).toMatchObject({
        modalPresentationStyle,
        modal: {swipeToDismiss: false},
        hardwareBackButton: {dismissModalOnPress: false},
      });
    },
  );
});

describeOnPlatform('android', () => {
  it.each([
    [true, false],
    [false, true],
  ])(
    'when the back listener returns %s, hasExitedApp is %s',
    (isHandled, expectedHasExited) => {
      navigator.addBackListener(() => isHandled);

      backButton.press();

      expect(backButton.hasExitedApp).toBe(expectedHasExited);
    },
  );

  it('draws the tabs behind the navigation bar without default options', async () => {
    const setRoot = jest.spyOn(Navigation, 'setRoot');

    await act(() => navigator.setRoot('Tabs'));

    expect(setRoot.mock.lastCall[0].root.bottomTabs.options).toMatchObject({
      navigationBar: {drawBehind: true},
    });
  });

  it('fades an opaque modal without translating it', async () => {
    const showModal = jest.spyOn(Navigation, 'showModal');

    await act(() => navigator.showModal('Search'));

    expect(showModal.mock.lastCall[0].component.options.animations).toEqual({
      showModal: {enter: {alpha: {from: 0, to: 1, duration: 200}}},
      dismissModal: {exit: {alpha: {from: 1, to: 0, duration: 200}}},
    });
  });

  it('does not await a command that the previous Activity dropped', async () => {
    jest
      .spyOn(Navigation, 'showModal')
      .mockReturnValueOnce(createPendingPromise());
    await act(async () => {
      navigator.showModal('Search');
    });
    await recreateActivity();

    await act(() => navigator.showModal('Definition'));

    expect(getVisibleViewName()).toBe('Definition');
  });
});
