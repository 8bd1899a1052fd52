import {screen} from '@testing-library/react-native';
import {SHEET_EXIT_DURATION_MS} from '../../../store/sheet';
import {advanceTime} from './clock';
import {pressButton} from './screen';

export const countOpenSheets = () =>
  screen.queryAllByTestId('sheet-backdrop').length;

export const waitForSheetExit = () => advanceTime(SHEET_EXIT_DURATION_MS);

export const closeSheet = async () => {
  await pressButton('Close');
  await waitForSheetExit();
};

/** `word` is the name of a visible chip or row. */
export const openAndCloseSheet = async word => {
  await pressButton(word);
  await closeSheet();
};
