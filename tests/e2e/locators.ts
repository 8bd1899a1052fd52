import type {FrameLocator, Locator, Page} from '@playwright/test';
import type {Rect} from '../../recognition/types';

type Scope = Page | FrameLocator | Locator;

export const getButton = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', {name, exact: true});

export const getTab = (scope: Scope, name: string) =>
  scope.getByRole('tab', {name});

export const getChips = (scope: Scope) =>
  scope.getByRole('toolbar').getByRole('button');

/** Matches a chip or a list row, whose accessible name starts with its word. */
export const getWordButton = (scope: Scope, word: string) =>
  getButton(scope, new RegExp(`^${word}\\b`));

export const getBox = (locator: Locator) =>
  locator.evaluate(element => element.getBoundingClientRect());

/** Waits until the element has stopped moving and can receive input. */
export const getSettledBox = async (locator: Locator) => {
  await locator.hover({trial: true});
  return getBox(locator);
};

export const getCenter = ({x, y, width, height}: Rect) => ({
  x: x + width / 2,
  y: y + height / 2,
});
