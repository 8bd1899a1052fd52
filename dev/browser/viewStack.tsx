import type {ReactElement} from 'react';
import {createRoot} from 'react-dom/client';

export interface StackView {
  name: string;
  content: ReactElement;
  isTransparent: boolean;
}

const container = document.createElement('div');
container.id = 'views';
document.body.prepend(container);
const root = createRoot(container);

// The views beneath the modals: each visited tab, or a single root view.
let baseViews: StackView[] = [];
let currentBaseName = '';
let modals: StackView[] = [];

const renderViews = () => {
  const topName = modals.at(-1)?.name ?? currentBaseName;
  const topOpaqueName =
    modals.findLast(modal => !modal.isTransparent)?.name ?? currentBaseName;
  root.render(
    [...baseViews, ...modals].map(({name, content}) => (
      <div
        key={name}
        data-view={name}
        className={
          name === topName || name === topOpaqueName ? 'view' : 'view invisible'
        }
        aria-hidden={name !== topName}
        inert={name !== topName}>
        {content}
      </div>
    )),
  );
};

export const resetViews = (view: StackView) => {
  baseViews = [];
  modals = [];
  showBaseView(view);
};

/** Mounts `view` on its first visit. It stays mounted until `resetViews`. */
export const showBaseView = (view: StackView) => {
  if (!baseViews.some(({name}) => name === view.name)) {
    baseViews.push(view);
  }
  currentBaseName = view.name;
  renderViews();
};

export const pushModal = (view: StackView) => {
  modals.push(view);
  renderViews();
};

export const removeModal = (name: string) => {
  modals = modals.filter(modal => modal.name !== name);
  renderViews();
};
