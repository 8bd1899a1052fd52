import {createSense} from '../testFixtures';
import {isMostlyOffensive, labelOffensiveSense} from './offensiveSenses';

it.each([
  ['obscene terms for feces', [], 'offensive'],
  ['vulgar slang for anus', [], 'offensive'],
  ['a stupid man', ['a stupid'], 'offensive'],
  ['a small bird', ['a stupid'], undefined],
  ['a person who removes obscene words', [], undefined],
])(
  'labels "%s" with the list %j as %s',
  (definition, listedDefinitions, expectedLabel) => {
    const sense = createSense('word', {definition});
    expect(labelOffensiveSense(sense, listedDefinitions).usageLabel).toBe(
      expectedLabel,
    );
  },
);

it.each([
  [['offensive'], true],
  [['offensive', 'offensive', undefined], true],
  [['offensive', undefined], false],
])(
  'isMostlyOffensive for the labels %j is %s',
  (usageLabels, expectedResult) => {
    const senses = usageLabels.map(usageLabel =>
      createSense('word', {usageLabel}),
    );
    expect(isMostlyOffensive(senses)).toBe(expectedResult);
  },
);
