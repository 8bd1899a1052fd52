import type {FC} from 'react';
import {MAX_COMPACT_FONT_SCALE} from '../../helpers/typography';
import {ThemedText} from '../ThemedText';

interface Props {
  transcriptions: string[];
}

/** Hidden from screen readers, which spell out IPA symbols; the speaker button serves them. */
export const Pronunciation: FC<Props> = ({transcriptions}) =>
  transcriptions.length > 0 && (
    <ThemedText
      aria-hidden
      variant="body"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
      {transcriptions.map(transcription => `/${transcription}/`).join(', ')}
    </ThemedText>
  );
