import {createSense, createTestLexicon} from '../testFixtures';
import {resolveHeadwords} from './resolveHeadwords';

const resolveForm = ({form, base, sense, levels, lists}) => {
  const word = form.toLowerCase();
  const lexicon = createTestLexicon(
    [createSense(form, sense), createSense(base, {tagCount: 99})],
    levels,
    {irregularForms: [{form: word, base}], ...lists},
  );
  return resolveHeadwords(lexicon, word);
};

it.each([
  {
    reason: 'has a tenth of the tags',
    form: 'building',
    base: 'build',
    sense: {tagCount: 9},
  },
  {reason: 'is a verb', form: 'smelt', base: 'smell', sense: {pos: 'verb'}},
  {
    reason: 'has a familiar plural',
    form: 'rose',
    base: 'rise',
    levels: {roses: 35},
  },
  {reason: 'is an agent noun', form: 'opener', base: 'open'},
  {
    reason: 'is in the supplement',
    form: 'smoked',
    base: 'smoke',
    sense: {source: 'common'},
  },
  {
    reason: 'is a listed plural',
    form: 'goods',
    base: 'good',
    lists: {pluralsWithOwnMeaning: ['goods']},
  },
])('keeps the entry of $form, which $reason', testCase => {
  expect(resolveForm(testCase)).toEqual([testCase.form, testCase.base]);
});

it.each([
  {
    reason: 'has under a tenth of the tags',
    form: 'running',
    base: 'run',
    sense: {tagCount: 8},
  },
  {
    reason: 'is a familiar plural',
    form: 'clams',
    base: 'clam',
    sense: {tagCount: 99},
    levels: {clam: 35, clams: 35},
  },
  {
    reason: 'is only a name',
    form: 'Fed',
    base: 'feed',
    sense: {tagCount: 99},
    levels: {fed: 10},
  },
  {
    reason: 'is listed',
    form: 'being',
    base: 'be',
    sense: {tagCount: 99},
    lists: {alwaysFoldedForms: ['being']},
  },
])('folds $form, which $reason', testCase => {
  expect(resolveForm(testCase)).toEqual([testCase.base]);
});

it('lists the most tagged base first', () => {
  const lexicon = createTestLexicon([
    createSense('lense'),
    createSense('lens', {tagCount: 5}),
  ]);
  expect(resolveHeadwords(lexicon, 'lenses')).toEqual(['lens', 'lense']);
});

it('gives a false form no alternate', () => {
  const lexicon = createTestLexicon(
    [createSense('seed'), createSense('see', {pos: 'verb'})],
    {},
    {falseForms: [['seed', 'see']]},
  );
  expect(resolveHeadwords(lexicon, 'seed')).toEqual(['seed']);
});
