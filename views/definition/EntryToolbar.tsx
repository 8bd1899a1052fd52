import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {ThemedText} from '../../components/ThemedText';
import {HeadwordToolbar} from '../../components/words/HeadwordToolbar';
import type {DictEntry} from '../../dictionary/types';
import {MAX_COMPACT_FONT_SCALE} from '../../helpers/typography';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import type {SheetPage} from '../../store/sheet';
import {toggleStar} from '../../store/thunks/vocabulary';
import {selectVocabItem} from '../../store/vocabulary';
import {messages} from './messages';

interface Props extends SheetPage {
  entry: DictEntry;
}

export const EntryToolbar: FC<Props> = ({
  word,
  sentence,
  entry: {headword, pronunciations},
}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const isStarred = useAppSelector(
    state => selectVocabItem(state, headword) !== undefined,
  );
  return (
    <HeadwordToolbar
      headword={headword}
      pronunciations={pronunciations}
      isStarred={isStarred}
      onStarPress={() => dispatch(toggleStar(headword, sentence))}>
      {word !== headword && (
        <ThemedText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {formatMessage(messages.sourceWord, {word})}
        </ThemedText>
      )}
    </HeadwordToolbar>
  );
};
