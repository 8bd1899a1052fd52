import {act, fireEvent} from '@testing-library/react-native';
import {Platform, StyleSheet} from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {getVisibleView} from '../../mocks/navigation';
import {advanceTime} from './clock';

// Long enough for promises and zero-delay timers, and shorter than any timeout of the app.
const IDLE_DELAY_MS = 20;
const DOUBLE_TAP_INTERVAL_MS = 300;
const DIALOG_ANIMATION_MS = 500;

export const waitForIdle = () => advanceTime(IDLE_DELAY_MS);

export const getTextContent = node =>
  typeof node === 'string' ? node : node.children.map(getTextContent).join('');

export const queryText = text => getVisibleView().queryByText(text);

export const queryLabel = label => getVisibleView().queryByLabelText(label);

export const queryButton = name =>
  getVisibleView().queryByRole('button', {name});

export const getHeadings = () =>
  getVisibleView().queryAllByRole('heading').map(getTextContent);

export const getTitle = () => getHeadings()[0];

export const getToasts = () =>
  getVisibleView().queryAllByRole('alert').map(getTextContent);

export const sendNativeEvent = async emitEvent => {
  await act(async () => emitEvent());
  await waitForIdle();
};

// `fireEventAsync` awaits the handler's promise, which can depend on a fake timer.
export const sendEvent = (element, eventName, ...eventData) =>
  sendNativeEvent(() => {
    fireEvent(element, eventName, ...eventData);
  });

export const performGesture = (testId, events) =>
  sendNativeEvent(() => fireGestureHandler(getByGestureTestId(testId), events));

const isInputBlocked = ({parent}) =>
  parent !== null &&
  (StyleSheet.flatten(parent.props.style)?.pointerEvents === 'box-only' ||
    isInputBlocked(parent));

/** Waits first if `element` has just appeared and still ignores taps. */
export const pressElement = async element => {
  if (isInputBlocked(element)) {
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  }
  await sendEvent(element, 'press');
};

const pressControl = (role, name) =>
  pressElement(getVisibleView().getByRole(role, {name}));

export const pressButton = name => pressControl('button', name);

export const pressLink = name => pressControl('link', name);

export const toggleSwitch = name => pressControl('switch', name);

export const openTab = name =>
  pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name);

export const selectSegment = text =>
  sendEvent(getVisibleView().getByText(text), 'press');

export const typeText = (label, text) =>
  sendEvent(getVisibleView().getByLabelText(label), 'changeText', text);

export const releaseSlider = (testId, value) =>
  sendEvent(getVisibleView().getByTestId(testId), 'slidingComplete', value);

/** The dialog renders after the view's own buttons, one of which can share `name`. */
export const pressDialogButton = async name => {
  await advanceTime(DIALOG_ANIMATION_MS);
  await sendEvent(
    getVisibleView().getAllByRole('button', {name}).at(-1),
    'press',
  );
  await advanceTime(DIALOG_ANIMATION_MS);
};
