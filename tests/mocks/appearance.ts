const listeners = new Set();

const createInitialState = () => ({
  systemColorScheme: 'light',
  /** The last argument of `setColorScheme`. */
  overrideColorScheme: 'unspecified',
});

export const getColorScheme = () =>
  appearance.overrideColorScheme === 'unspecified'
    ? appearance.systemColorScheme
    : appearance.overrideColorScheme;

const updateState = changes => {
  const previousColorScheme = getColorScheme();
  Object.assign(appearance, changes);
  const colorScheme = getColorScheme();
  if (colorScheme !== previousColorScheme) {
    [...listeners].forEach(listener => listener({colorScheme}));
  }
};

export const setColorScheme = overrideColorScheme =>
  updateState({overrideColorScheme});

export const addChangeListener = listener => {
  listeners.add(listener);
  return {remove: () => listeners.delete(listener)};
};

export const appearance = {
  ...createInitialState(),
  setSystemColorScheme: systemColorScheme => updateState({systemColorScheme}),
  removeListeners: () => listeners.clear(),
};

beforeEach(() => {
  appearance.removeListeners();
  Object.assign(appearance, createInitialState());
});
