export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The origin is the top-left corner. */
export interface Rect extends Point, Size {}

export interface RecognizedWord {
  text: string;
  /** In pixels of the recognized image. */
  box: Rect;
}

export interface RecognizedLine {
  words: RecognizedWord[];
}

/** A range of UTF-16 offsets; `end` is exclusive. */
export interface TextSpan {
  start: number;
  end: number;
}

export interface WordChip {
  word: string;
  isRare: boolean;
  /** The occurrence in `PageText.text` whose sentence the definition sheet shows. */
  span: TextSpan;
}

export interface PageText {
  text: string;
  /** Unique, in reading order, at most 40. */
  chips: WordChip[];
  /** The chip nearest the tap; null when the scan had no tap point. */
  tappedWord: string | null;
}

export interface Sentence {
  text: string;
  wordSpan: TextSpan;
}
