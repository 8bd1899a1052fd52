import {normalizeTypography} from './normalizeTypography';

interface Pointer {
  symbol: string;
  targetId: string;
  /** 1-based index into the synset's words; 0 when the pointer links whole synsets. */
  sourceWordNumber: number;
  targetWordNumber: number;
}

export interface Synset {
  id: string;
  lexicographerFileNumber: number;
  /** As WordNet capitalizes them, with spaces between the words of a phrase. */
  words: string[];
  pointers: Pointer[];
  definition: string;
  examples: string[];
}

const FIELDS_PER_WORD = 2;
const FIELDS_PER_POINTER = 4;

/** An opening quote after ";", ":" or "e.g.". Any other quote is part of the definition. */
const FIRST_EXAMPLE_START = /(?:[;:]|,? e\.g\.,?) *"/;
/** Attributive, predicative or immediately postnominal: "galore(ip)". */
const ADJECTIVE_POSITION_MARKER = /\((?:a|p|ip)\)$/;

/** Satellite adjectives ("s") share a data file, and so their offsets, with head adjectives. */
export const createSynsetId = (typeCode: string, offset: string): string =>
  (typeCode === 's' ? 'a' : typeCode) + offset;

const parseGloss = (gloss: string) => {
  const examplesIndex = gloss.search(FIRST_EXAMPLE_START);
  const definitionEnd = examplesIndex === -1 ? gloss.length : examplesIndex;
  const quotations = gloss.slice(definitionEnd).matchAll(/"([^"]+)"/g);
  return {
    definition: normalizeTypography(
      gloss.slice(0, definitionEnd).replace(/[;:\s]+$/, ''),
    ),
    examples: [...quotations].map(([, example]) =>
      normalizeTypography(example),
    ),
  };
};

/** Parses one line of a WordNet data file. The format is in the wndb(5) manual page. */
export const parseSynset = (line: string): Synset => {
  const [header, gloss] = line.split(' | ');
  const [offset, fileNumber, typeCode, wordCount, ...fields] =
    header.split(' ');
  const words = Array.from({length: parseInt(wordCount, 16)}, () => {
    const [word] = fields.splice(0, FIELDS_PER_WORD);
    return word.replace(ADJECTIVE_POSITION_MARKER, '').replaceAll('_', ' ');
  });
  const pointers = Array.from({length: Number(fields.shift())}, () => {
    const [symbol, targetOffset, targetTypeCode, wordNumbers] = fields.splice(
      0,
      FIELDS_PER_POINTER,
    );
    return {
      symbol,
      targetId: createSynsetId(targetTypeCode, targetOffset),
      sourceWordNumber: parseInt(wordNumbers.slice(0, 2), 16),
      targetWordNumber: parseInt(wordNumbers.slice(2), 16),
    };
  });
  return {
    id: createSynsetId(typeCode, offset),
    lexicographerFileNumber: Number(fileNumber),
    words,
    pointers,
    ...parseGloss(gloss),
  };
};
