import type {FC} from 'react';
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
      maxFontSizeMultiplier={1.4}>
      {transcriptions.map(transcription => `/${transcription}/`).join(', ')}
    </ThemedText>
  );
