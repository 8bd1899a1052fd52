import type {FC} from 'react';
import {useWindowDimensions} from 'react-native';
import {TEXT_STYLES} from '../../helpers/typography';
import {ThemedText} from '../ThemedText';

const MIN_FONT_SIZE = 13;
// The mean advance of a lowercase letter in Literata SemiBold, rounded up.
const LETTER_WIDTH_EM = 0.6;

interface Props {
  text: string;
  /** The part of the window's width that the headword cannot use. */
  reservedWidth: number;
  isCentered?: boolean;
}

/** Shrinks until its longest word fits on one line; a phrase wraps between words. */
export const Headword: FC<Props> = ({text, reservedWidth, isCentered}) => {
  const availableWidth = useWindowDimensions().width - reservedWidth;
  const longestLength = Math.max(...text.split(' ').map(word => word.length));
  const fittingSize = Math.max(
    MIN_FONT_SIZE,
    availableWidth / (longestLength * LETTER_WIDTH_EM),
  );
  const {fontSize, lineHeight} = TEXT_STYLES.headword;
  const scale = Math.min(1, fittingSize / fontSize);
  return (
    <ThemedText
      role="heading"
      variant="headword"
      isCentered={isCentered}
      allowFontScaling={false}
      style={{fontSize: fontSize * scale, lineHeight: lineHeight * scale}}>
      {text}
    </ThemedText>
  );
};
