import {Appearance} from 'react-native';
import {shallowEqual} from 'react-redux';
import {PALETTES} from '../helpers/colors';
import type {Services} from '../services/Services';
import {selectColorScheme, selectStatusBarScheme} from '../store/appearance';
import type {AppStore} from '../store/createAppStore';
import {updateDevice} from '../store/device';
import {selectTopView} from '../store/navigation';
import type {RootState} from '../store/rootState';
import {selectSettings} from '../store/settings';

/** Calls `onChange` now, and whenever the selected value changes. */
const observeStore = <Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  onChange: (value: Value) => void,
) => {
  let currentValue = selectValue(store.getState());
  onChange(currentValue);
  store.subscribe(() => {
    const nextValue = selectValue(store.getState());
    if (!shallowEqual(nextValue, currentValue)) {
      currentValue = nextValue;
      onChange(nextValue);
    }
  });
};

export const syncSystemAppearance = (
  store: AppStore,
  {navigator, systemAppearance}: Services,
): void => {
  const updateSystemColorScheme = () => {
    const isDark = Appearance.getColorScheme() === 'dark';
    store.dispatch(
      updateDevice({systemColorScheme: isDark ? 'dark' : 'light'}),
    );
  };
  updateSystemColorScheme();
  Appearance.addChangeListener(updateSystemColorScheme);

  observeStore(
    store,
    state => selectSettings(state).theme,
    theme => systemAppearance.setTheme(theme),
  );

  observeStore(
    store,
    state => ({
      // Each native view keeps its own bar style, so a new top view needs it applied again.
      topView: selectTopView(state),
      contentScheme: selectStatusBarScheme(state),
      backgroundColor: PALETTES[selectColorScheme(state)].background,
    }),
    ({contentScheme, backgroundColor}) =>
      navigator.setSystemBarStyle({contentScheme, backgroundColor}),
  );
};
