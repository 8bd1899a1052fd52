import {parseMarkedText} from './__fixtures__/parseMarkedText';
import {findSentence} from './findSentence';

const findMarkedSentence = markedText => {
  const {text, wordSpan} = parseMarkedText(markedText);
  return findSentence(text, wordSpan);
};

describe('findSentence', () => {
  it.each([
    [
      'periods',
      'He sighed. He was {famished}. It was late.',
      'He was {famished}.',
    ],
    ['question and exclamation marks', 'Who? A {ghost}! Run.', 'A {ghost}!'],
    ['closing quotes', 'He left. “I am {Vexed}.” She wept.', '“I am {Vexed}.”'],
    [
      'a footnote mark',
      'It was an {edict}.² None obeyed.',
      'It was an {edict}.',
    ],
    ['the pronoun "I"', 'So {did} I. Then we left.', 'So {did} I.'],
    ['a heading', 'The End\nHe was {famished}.', 'He was {famished}.'],
    ['menu items', 'Onion soup\nDuck {confit}\nLemon tart', 'Duck {confit}'],
    ['a price', 'Duck {confit} $24.50', 'Duck {confit}'],
    ['a dot leader', 'Duck {confit} . . . . 24', 'Duck {confit}'],
  ])('stops at %s', (_, markedText, expectedText) => {
    expect(findMarkedSentence(markedText)).toEqual(
      parseMarkedText(expectedText),
    );
  });

  it.each([
    [
      'From my mother,§ {piety}† and truth.',
      'From my mother, {piety} and truth.',
    ],
    ['From my father,| {modesty}.', 'From my father, {modesty}.'],
    ['* Verus was his {name}.', 'Verus was his {name}.'],
  ])('removes the footnote marks of %j', (markedText, expectedText) => {
    expect(findMarkedSentence(markedText)).toEqual(
      parseMarkedText(expectedText),
    );
  });

  it.each([
    ['a section sign', 'It is {void} under § 4 of the act.'],
    ['a title', 'Mr. Hale and Mrs. Lowe were {vexed}.'],
    ['initials', 'It was J. R. Hale who {spoke}.'],
    ['an abbreviation before a number', 'She {lodged} at No. 7 that year.'],
    ['an abbreviation before lowercase', 'Add salt, etc. and {simmer}.'],
    ['a quoted question', '“Who is it?” she {asked}.'],
    ['a spaced ellipsis', 'I will . . . I will {haunt} her.'],
    ['a list number', '2. From my father, {modesty}.'],
  ])('continues past %s', (_, markedText) => {
    expect(findMarkedSentence(markedText)).toEqual(parseMarkedText(markedText));
  });

  it.each([
    [
      'at its start',
      'her {countenance} fell. He left.',
      '…her {countenance} fell.',
    ],
    [
      'at its end',
      'He left. Her {countenance} fell and',
      'Her {countenance} fell and…',
    ],
    [
      'at both ends',
      'and then her {countenance} fell as she',
      '…and then her {countenance} fell as she…',
    ],
    [
      'in the first line of a paragraph',
      'He left.\nBut at the gate he {hesitated} and his',
      'But at the gate he {hesitated} and his…',
    ],
  ])('adds an ellipsis to a sentence cut %s', (_, markedText, expectedText) => {
    expect(findMarkedSentence(markedText)).toEqual(
      parseMarkedText(expectedText),
    );
  });

  it.each([
    ['a sign', 'Please walk on the {grass}', 'Please walk on the {grass}'],
    [
      'a heading in prose',
      'Serve hot.\n{Braised} Chicken\nDress a fowl.',
      '{Braised} Chicken',
    ],
    ['a lowercase dish', 'duck {confit}\nonion soup', 'duck {confit}'],
    [
      'a long priced dish',
      'duck {confit} with lentils and red wine $24',
      'duck {confit} with lentils and red wine',
    ],
  ])('adds no ellipsis to %s', (_, markedText, expectedText) => {
    expect(findMarkedSentence(markedText)).toEqual(
      parseMarkedText(expectedText),
    );
  });

  it.each([
    '{GALLERY}',
    '{Stop}!',
    '{Gazpacho} 9',
    '{Gravy}\nPour off the liquid.',
  ])('returns null for the lone word in %j', markedText => {
    expect(findMarkedSentence(markedText)).toBeNull();
  });
});
