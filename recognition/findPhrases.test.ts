import {loadDictionary} from '../dictionary/loadDictionary';
import {parseMarkedText} from './__fixtures__/parseMarkedText';
import {findPhrases} from './findPhrases';

const dictionary = loadDictionary();

describe('findPhrases', () => {
  it.each([
    ['At last she {gave} up.', 'give up'],
    ['At last she gave {up}.', 'give up'],
    ['They {called} it off.', 'call off'],
    ['They called it {off}.', 'call off'],
    ['They {called} it off the next day.', 'call off'],
    ['They {called} the wedding off.', 'call off'],
    ['She {put} it on and left.', 'put on'],
    ['Seared {FOIE} GRAS with figs', 'foie gras'],
    ['Seared foie {gras} with figs', 'foie gras'],
    ['A warm {crème} brûlée', 'creme brulee'],
    ['Two {hot} dogs', 'hot dog'],
    ['The {prime} minister’s car', 'prime minister'],
    ['He {asserted} himself.', 'assert oneself'],
    ['She made up her {mind}.', "make up one's mind"],
  ])('finds the phrase in %j', (markedText, expectedHeadword) => {
    expect(findPhrases(parseMarkedText(markedText), dictionary)).toEqual([
      expectedHeadword,
    ]);
  });

  it('omits a phrase that is part of a longer one', () => {
    expect(
      findPhrases(parseMarkedText('We {lay} in wait.'), dictionary),
    ).toEqual(['lie in wait']);
  });

  it.each([
    ['elsewhere in the sentence', 'The {keeper} gave up.'],
    ['across punctuation', 'Whatever he {gave}, up it went.'],
    ['from the object of a phrasal verb', 'They called the {wedding} off.'],
    ['where the particle is a preposition', 'She {put} it on the shelf.'],
    ['where the verb is a noun', 'He laid his {pipe} down.'],
    ['in a verb of motion and its destination', 'They {came} to the house.'],
    ['in a verb and its location', 'We {sat} in the dark.'],
    ['in an article and its noun', 'He crossed the {street}.'],
    ['in a preposition and a demonstrative', 'We met in {this} room.'],
  ])('finds no phrase %s', (_, markedText) => {
    expect(findPhrases(parseMarkedText(markedText), dictionary)).toEqual([]);
  });
});
