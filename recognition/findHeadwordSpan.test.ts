import {loadDictionary} from '../dictionary/loadDictionary';
import {parseMarkedText} from './__fixtures__/parseMarkedText';
import {findHeadwordSpan} from './findHeadwordSpan';

const dictionary = loadDictionary();

describe('findHeadwordSpan', () => {
  it.each([
    ['the first occurrence, in any case', 'fox', '“{Fox},” said the fox.'],
    ['an inflection', 'run', 'She kept {running}.'],
    ['a form with its own entry', 'see', 'I {saw} her.'],
    ['a possessive', 'curate', 'The {curate’s} egg'],
    ['a contraction', "let's", 'Now {let’s} go.'],
    ['an accented spelling', 'saute', 'Then {sauté} it.'],
    ['a decomposed accent', 'saute', 'Then {saute\u0301} it.'],
    ['an inflected phrase', 'give up', 'She gave, and then {gave up}.'],
    ['a separated phrasal verb', 'call off', 'They {called it off}.'],
    ['a hyphenated spelling of a phrase', 'foie gras', 'A {foie-gras} terrine'],
    ['a headword that the dictionary lacks', 'zzqx', 'A {zzqx} here'],
  ])('finds %s', (_, headword, markedText) => {
    const {text, wordSpan: expectedSpan} = parseMarkedText(markedText);

    expect(findHeadwordSpan(text, headword, dictionary)).toEqual(expectedSpan);
  });

  it.each([
    ['an empty note', 'fox', ''],
    ['part of a longer word', 'cat', 'A catalogue'],
    ['a derivation', 'elect', 'An unelected body'],
    ['a phrase across punctuation', 'give up', 'He gave; up it went.'],
  ])('returns null for %s', (_, headword, text) => {
    expect(findHeadwordSpan(text, headword, dictionary)).toBeNull();
  });
});
