import {formatWordSummary} from './wordText';

const SUMMARY = {
  headword: 'elect',
  firstSense: {pos: 'verb', definition: 'choose by a vote', examples: []},
  parts: [],
};

it('shows only the definition for the headword itself', () => {
  expect(formatWordSummary('elect', SUMMARY)).toBe('choose by a vote');
});

it('names the headword of an inflected form', () => {
  expect(formatWordSummary('elects', SUMMARY)).toBe('elect · choose by a vote');
});

it('shows only the parts of a derived word', () => {
  const parts = [
    {text: 'un-', headword: 'un-'},
    {text: 'elected', headword: 'elect'},
  ];

  expect(formatWordSummary('unelected', {...SUMMARY, parts})).toBe(
    'un- + elected',
  );
});
