import type {Sentence} from '../types';

/** Braces mark the word: "the {quick} fox". */
export const parseMarkedText = (markedText: string): Sentence => ({
  text: markedText.replace(/[{}]/g, ''),
  wordSpan: {start: markedText.indexOf('{'), end: markedText.indexOf('}') - 1},
});
