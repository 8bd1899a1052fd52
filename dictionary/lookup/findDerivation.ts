import type {Database} from '../storage/openDatabase';
import type {WordRecord} from '../storage/wordRow';
import type {WordPart} from '../types';

/** The record whose entry opens. `parts` is empty unless the word was split to find it. */
export interface WordMatch {
  record: WordRecord;
  parts: WordPart[];
}

const MAX_AFFIX_COUNT = 2;
const MIN_STEM_LENGTH = 3;

// Each is a supplement headword. An affix precedes the shorter ones that it contains.
// prettier-ignore
export const PREFIXES = [
  'anti-', 'auto-', 'bio-', 'counter-', 'co-', 'cyber-', 'dis-', 'eco-', 'fore-', 'hyper-',
  'inter-', 'mega-', 'micro-', 'mid-', 'mini-', 'mis-', 'multi-', 'neo-', 'non-', 'out-', 'over-',
  'post-', 'pre-', 'pseudo-', 're-', 'semi-', 'sub-', 'super-', 'trans-', 'ultra-', 'under-', 'un-',
];
// prettier-ignore
export const SUFFIXES = [
  '-able', '-dom', '-er', '-esque', '-fold', '-ful', '-hood', '-ish', '-ism', '-ist', '-ity',
  '-ize', '-less', '-like', '-ly', '-ment', '-most', '-ness', '-proof', '-ship', '-ward', '-wise',
  '-y',
];

/** Undoes the spelling changes that `suffix` makes: "happi" gives "happy", "runn" gives "run". */
const listStemSpellings = (stem: string, suffix: string): string[] => {
  if (stem.endsWith('i')) {
    return [`${stem.slice(0, -1)}y`, stem];
  }
  if (!/^-[aeiouy]/.test(suffix)) {
    return [stem];
  }
  return /([^aeiou])\1$/.test(stem)
    ? [stem, stem.slice(0, -1)]
    : /[^aeiou][aeiou][^aeiouwxy]$/.test(stem)
      ? [`${stem}e`, stem]
      : [stem, `${stem}e`];
};

interface Segmentation {
  prefixes: string[];
  stem: string;
  suffixes: string[];
}

const removePrefix = ({prefixes, stem, suffixes}: Segmentation) =>
  PREFIXES.filter(prefix => stem.startsWith(prefix.slice(0, -1))).map(
    prefix => ({
      prefixes: [...prefixes, prefix],
      stem: stem.slice(prefix.length - 1),
      suffixes,
    }),
  );

const removeSuffix = ({prefixes, stem, suffixes}: Segmentation) => {
  const singular = stem.replace(/([^s])s$/, '$1');
  return SUFFIXES.filter(suffix => singular.endsWith(suffix.slice(1))).flatMap(
    suffix =>
      listStemSpellings(singular.slice(0, 1 - suffix.length), suffix).map(
        spelling => ({
          prefixes,
          stem: spelling,
          suffixes: [suffix, ...suffixes],
        }),
      ),
  );
};

const createAffixPart = (affix: string): WordPart => ({
  text: affix,
  headword: affix,
});

/** Splits `word` into a known word and the fewest affixes: "unelected" is un- + elected. */
export const findDerivation = (
  database: Database,
  word: string,
): WordMatch | null => {
  let segmentations: Segmentation[] = [
    {prefixes: [], stem: word, suffixes: []},
  ];
  for (let affixCount = 1; affixCount <= MAX_AFFIX_COUNT; affixCount++) {
    segmentations = segmentations
      .flatMap(item => [...removeSuffix(item), ...removePrefix(item)])
      .filter(({stem}) => stem.length >= MIN_STEM_LENGTH);
    for (const {prefixes, stem, suffixes} of segmentations) {
      const record = database.findWord(stem);
      if (record && !record.isHidden) {
        const parts = [
          ...prefixes.map(createAffixPart),
          {text: stem, headword: record.headwords[0]},
          ...suffixes.map(createAffixPart),
        ];
        return {record, parts};
      }
    }
  }
  return null;
};
