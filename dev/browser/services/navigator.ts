import {createElement, type ComponentType} from 'react';
import type {Navigator, ViewName} from '../../../services/Navigator';
import {
  pushModal,
  removeModal,
  resetViews,
  showBaseView,
  type StackView,
} from '../viewStack';

const componentsByName = new Map<ViewName, ComponentType>();

const createView = (name: ViewName): StackView => {
  const component = componentsByName.get(name);
  if (component === undefined) {
    throw new Error(`View "${name}" is not registered`);
  }
  return {
    name,
    content: createElement(component),
    isTransparent: name === 'Definition',
  };
};

export const navigator: Navigator = {
  registerView: (name, component) => componentsByName.set(name, component),
  addLaunchListener: listener => queueMicrotask(listener),
  // An open react-native-web Modal consumes this keyup, as an Android dialog consumes back.
  addBackListener: listener =>
    window.addEventListener('keyup', ({key}) => {
      if (key === 'Escape') {
        listener();
      }
    }),
  setRoot: async name =>
    resetViews(createView(name === 'Tabs' ? 'Scanner' : name)),
  switchTab: name => showBaseView(createView(name)),
  showModal: async name => pushModal(createView(name)),
  dismissModal: async name => removeModal(name),
  setSystemBarStyle: ({contentScheme, backgroundColor}) => {
    const {style} = document.body;
    style.setProperty(
      '--system-bar-color',
      contentScheme === 'dark' ? 'white' : 'black',
    );
    style.setProperty('--view-background', backgroundColor);
  },
};
