import {createSense} from '../testFixtures';
import {isMultiWordProperName} from './properNames';

it.each([
  ['Abraham Lincoln', {}, true],
  ['capital of France', {isInstance: true}, true],
  ['Quercus alba', {topic: 'plant'}, true],
  ['genus Vulpes', {topic: 'animal'}, true],
  ['Lincoln', {isInstance: true}, false],
  ['Achilles tendon', {}, false],
  ['Great Dane', {topic: 'animal'}, false],
  ['Bloody Mary', {topic: 'food'}, false],
  ['give up', {pos: 'verb'}, false],
])('classifies %s with %j as %s', (spelling, overrides, expectedResult) => {
  expect(isMultiWordProperName(createSense(spelling, overrides))).toBe(
    expectedResult,
  );
});
