import {within} from '@testing-library/react-native';
import {getAnimatedStyle} from 'react-native-reanimated';
import {getVisibleView} from '../../mocks/navigation';
import {advanceTime} from './clock';
import {getTextContent, queryButton, sendEvent} from './screen';

const ROW_HEIGHT = 70;
const ROW_COLLAPSE_MS = 250;

/** FlashList recycles its cells, so the tree's order is not the order on screen. */
const getListCells = () =>
  getVisibleView()
    .UNSAFE_queryAllByType('View')
    .filter(view => view.props.index !== undefined)
    .sort((first, second) => first.props.index - second.props.index);

const getTexts = element =>
  within(element).getAllByText(/./).map(getTextContent);

/** The texts of each mounted row, after its section title if it has one. */
export const getRowTexts = () => getListCells().map(getTexts);

export const getRowWords = () =>
  getListCells().map(
    cell => getTexts(within(cell).getAllByRole('button')[0])[0],
  );

export const getSectionTitles = () =>
  getListCells().flatMap(cell =>
    within(cell).queryAllByRole('heading').map(getTextContent),
  );

const getCollapsibleView = word => {
  let view = queryButton(word);
  while (view.type !== 'View' || !('marginBottom' in getAnimatedStyle(view))) {
    view = view.parent;
  }
  return view;
};

export const isRowCollapsed = word =>
  getAnimatedStyle(getCollapsibleView(word)).marginBottom < 0;

/** Emits the result of a full swipe. The gesture needs native layout, so Playwright covers it. */
export const startRowRemoval = async word => {
  await sendEvent(getCollapsibleView(word), 'layout', {
    nativeEvent: {layout: {height: ROW_HEIGHT}},
  });
  await sendEvent(queryButton(word), 'swipeableWillOpen');
};

export const swipeRow = async word => {
  await startRowRemoval(word);
  await advanceTime(ROW_COLLAPSE_MS);
};

export const runAccessibilityAction = (word, actionLabel) => {
  const row = queryButton(word);
  const {name} = row.props.accessibilityActions.find(
    action => action.label === actionLabel,
  );
  return sendEvent(row, 'accessibilityAction', {
    nativeEvent: {actionName: name},
  });
};
