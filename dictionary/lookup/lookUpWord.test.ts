import {loadDictionary} from '../loadDictionary';
import {AFFIXES} from './affixes';

const {lookUpWord} = loadDictionary();

describe('lookup steps', () => {
  it.each([
    ['function word', 'the', 'the', 'exact'],
    ['function word', 'his', 'his', 'exact'],
    ['not an inflection', 'hardly', 'hardly', 'exact'],
    ['not an inflection', 'news', 'news', 'exact'],
    ['letter case', 'POLISH', 'polish', 'exact'],
    ['Object.prototype key', 'constructor', 'constructor', 'exact'],
    ['form with its own entry', 'saw', 'saw', 'exact'],
    ['form with its own entry', 'building', 'building', 'exact'],
    ['folded form', 'running', 'run', 'inflection'],
    ['irregular form', 'went', 'go', 'inflection'],
    ['irregular plural', 'geese', 'goose', 'inflection'],
    ['auxiliary', 'was', 'be', 'inflection'],
    ['auxiliary', 'are', 'be', 'inflection'],
    ['auxiliary', 'does', 'do', 'inflection'],
    ['silent e', 'hoped', 'hope', 'inflection'],
    ['silent e', 'stared', 'stare', 'inflection'],
    ['y to ies', 'skies', 'sky', 'inflection'],
    ['phrase', 'mothers-in-law', 'mother-in-law', 'inflection'],
    ['stripped -ies', 'tinies', 'tiny', 'inflection'],
    ['stripped -es', 'freshes', 'fresh', 'inflection'],
    ['stripped -s', 'renewables', 'renewable', 'inflection'],
    ['stripped -s', 'imaginings', 'imagine', 'inflection'],
    ['stripped -ed', 'sallied', 'sally', 'inflection'],
    ['stripped -ed', 'moustached', 'moustache', 'inflection'],
    ['stripped -ed', 'turreted', 'turret', 'inflection'],
    ['stripped -ing', 'barrowing', 'barrow', 'inflection'],
    ['stripped -ing', 'gigging', 'gig', 'inflection'],
    ['stripped -ly', 'festively', 'festive', 'inflection'],
    ['stripped -ly', 'chalkily', 'chalky', 'inflection'],
    ['stripped -ly', 'sustainably', 'sustainable', 'inflection'],
    ['stripped -ly', 'acrobatically', 'acrobatic', 'inflection'],
    ['stripped -ly', 'protectingly', 'protect', 'inflection'],
    ['accent', 'sauté', 'saute', 'variant'],
    ['distinguishing accent', 'Rosé', 'rosé', 'exact'],
    ['distinguishing accent', 'pâté', 'pâté', 'exact'],
    ['distinguishing accent', 'résumés', 'résumé', 'inflection'],
    ['distinguishing accent', '“exposé,”', 'exposé', 'variant'],
    ['no distinguishing accent', 'rose', 'rose', 'exact'],
    ['punctuation', '“vexed,”', 'vexed', 'variant'],
    ['possessive', "curate's", 'curate', 'variant'],
    ['possessive', 'boys’', 'boy', 'variant'],
    ['contraction', "doctor'll", 'doctor', 'variant'],
    ['contraction', "somebody'd", 'somebody', 'variant'],
    ['abbreviation', 'a.m', 'a.m.', 'variant'],
    ['hyphen for joined', 'arm-chair', 'armchair', 'variant'],
    ['hyphen for space', 'post-office', 'post office', 'variant'],
    ['space for hyphen', 'mother in law', 'mother-in-law', 'variant'],
    ['joined phrase', 'coalmine', 'coal mine', 'variant'],
    ['British -our', 'colourfast', 'colorfast', 'variant'],
    ['British -yse', 'analysable', 'analyzable', 'variant'],
    ['British -re', 'micrometre', 'micrometer', 'variant'],
    ['British -ll-', 'mislabelled', 'mislabeled', 'variant'],
    ['British oe', 'oestrous', 'estrous', 'variant'],
    ['British -exion', 'disconnexion', 'disconnection', 'variant'],
    ['British -ence', 'recompence', 'recompense', 'variant'],
    ['British -gramme', 'kilogramme', 'kilogram', 'variant'],
    ['-eth', 'hopeth', 'hope', 'variant'],
    ['-eth', 'singeth', 'sing', 'variant'],
    ['-eth', 'sinneth', 'sin', 'variant'],
    ['-eth', 'carrieth', 'carry', 'variant'],
    ['-est', 'judgest', 'judge', 'variant'],
    ['-in for -ing', "mornin'", 'morning', 'variant'],
    ['elided e', "hop'd", 'hope', 'variant'],
    ['elided e', "wand'ring", 'wandering', 'variant'],
    ['food phrase', 'mignon', 'filet mignon', 'variant'],
    ['affix', 'smileless', 'smile', 'derivation'],
    ['rarest part', 'damask-covered', 'damask', 'compound'],
  ])('%s: resolves %s to %s', (_step, word, headword, matchType) => {
    expect(lookUpWord(word)).toMatchObject({entry: {headword}, matchType});
  });

  it.each([
    ['not a word', 'zzqx'],
    ['Object.prototype key', '__proto__'],
    ['empty', ''],
    ['unknown part', 'fox-zzqx'],
    ['one-letter part', 'j-ears'],
    ['obscure stem', 'repid'],
    ['stem of the wrong part of speech', 'busness'],
    ['misspelled suffix', 'usualy'],
    ['undropped silent e', 'debateable'],
    ['multi-word proper name', 'abraham lincoln'],
  ])('%s: finds no entry for "%s"', (_reason, word) => {
    expect(lookUpWord(word)).toMatchObject({entry: null, matchType: 'none'});
  });
});

describe('parts', () => {
  it.each([
    ['unelected', ['un-', 'elected']],
    ['matronliness', ['matronly', '-ness']],
    ['gazers', ['gaze', '-er']],
    ['slaggy', ['slag', '-y']],
    ['unexplorable', ['un-', 'explore', '-able']],
    ['moon-drenched', ['moon', 'drenched']],
    ['half-eaten', ['half-', 'eaten']],
    ['running', []],
  ])('splits %s into %j', (word, expectedTexts) => {
    expect(lookUpWord(word).parts.map(({text}) => text)).toEqual(expectedTexts);
  });

  it('links an inflected part to its headword', () => {
    expect(lookUpWord('self-taught').parts[1]).toEqual({
      text: 'taught',
      headword: 'teach',
    });
  });

  it.each(AFFIXES)('has an entry for $headword', ({headword}) => {
    expect(lookUpWord(headword).entry?.headword).toBe(headword);
  });
});

describe('forms', () => {
  it.each([
    ['saw', ['see']],
    ['building', ['build']],
    ['leaves', ['leaf']],
    ['better', ['good', 'well']],
    ['fox', []],
    ['unelected', []],
  ])('gives %s the alternates %j', (word, expectedHeadwords) => {
    expect(lookUpWord(word).alternateHeadwords).toEqual(expectedHeadwords);
  });

  it.each([
    ['house', 'noun'],
    ['houses', 'noun'],
    ['housed', 'verb'],
    ['longs', 'verb'],
  ])('leads %s with a %s', (word, expectedPos) => {
    expect(lookUpWord(word).entry.senses[0].pos).toBe(expectedPos);
  });

  it('returns the own senses of a folded form', () => {
    expect(lookUpWord('running').formSenses).toContainEqual(
      expect.objectContaining({definition: 'the state of being in operation'}),
    );
  });

  it.each(['run', 'ran', 'building'])('returns no form senses for %s', word => {
    expect(lookUpWord(word).formSenses).toEqual([]);
  });
});

describe('entries', () => {
  it.each([
    ['he', {pos: 'other', wordClass: 'pronoun'}],
    ['hath', {pos: 'verb', usageLabel: 'archaic'}],
    ['shitty', {pos: 'adjective', usageLabel: 'offensive'}],
  ])('leads %s with %j', (word, expectedSense) => {
    expect(lookUpWord(word).entry.senses[0]).toMatchObject(expectedSense);
  });

  it.each([
    ['quick', ['kwɪk']],
    ['lead', ['lid', 'lɛd']],
    ['wind', ['wɪnd', 'waɪnd']],
    ['giblets', []],
  ])('pronounces %s as %j', (word, expectedPronunciations) => {
    expect(lookUpWord(word).entry.pronunciations).toEqual(
      expectedPronunciations,
    );
  });

  it('lists the most useful synonyms first', () => {
    expect(lookUpWord('quick').entry.synonyms.slice(0, 2)).toEqual([
      'fast',
      'speedy',
    ]);
  });

  it('takes antonyms from similar adjectives', () => {
    expect(lookUpWord('quick').entry.antonyms).toEqual(['slow']);
  });

  it.each(['love', 'know', 'bed', 'make love'])(
    'gives %s no obscene synonym',
    word => {
      expect(lookUpWord(word).entry.synonyms.join()).not.toMatch(
        /fuck|screw|hump/,
      );
    },
  );
});
