import {within} from '@testing-library/react-native';
import {printedPage} from '../../mocks/printedPage';
import {getTextContent, pressButton, queryLabel} from './screen';

export const scanText = text => {
  printedPage.text = text;
  return pressButton('Scan');
};

/** `filter` holds the options of a role query, such as `selected`. */
export const getChipWords = filter => {
  const strip = queryLabel(/^\d+ words? found$/);
  return strip
    ? within(strip).queryAllByRole('button', filter).map(getTextContent)
    : [];
};

/** Scans `pageText`, then presses the chip of `word`. */
export const lookUpWord = async (word, pageText = word) => {
  await scanText(pageText);
  await pressButton(word);
};
