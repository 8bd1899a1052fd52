import {useState, type FC} from 'react';
import {useIntl} from 'react-intl';
import {HighlightedText} from '../../components/words/HighlightedText';
import {truncateSentence} from '../../recognition/truncateSentence';
import type {Sentence} from '../../recognition/types';
import {useAppSelector} from '../../store/hooks';
import {MAX_NOTE_LENGTH, selectVocabItem} from '../../store/vocabulary';
import {messages} from './messages';
import {NoteCard} from './NoteCard';
import {NoteEditor} from './NoteEditor';
import {SheetCard} from './SheetCard';

interface Props {
  headword: string;
  sentence: Sentence | null;
}

/** The scanned sentence and the saved note. A note that is the sentence appears once. */
export const SentenceAndNote: FC<Props> = ({headword, sentence}) => {
  const {formatMessage} = useIntl();
  const item = useAppSelector(state => selectVocabItem(state, headword));
  const [editedItemId, setEditedItemId] = useState<string | null>(null);
  const excerpt = sentence && truncateSentence(sentence, MAX_NOTE_LENGTH);

  if (item?.id === editedItemId) {
    return <NoteEditor item={item} onClose={() => setEditedItemId(null)} />;
  }
  return (
    <>
      {excerpt !== null && item?.note !== excerpt.text && (
        <SheetCard title={formatMessage(messages.sentenceTitle)}>
          <HighlightedText text={excerpt.text} span={excerpt.wordSpan} />
        </SheetCard>
      )}
      {item && (
        <NoteCard item={item} onPress={() => setEditedItemId(item.id)} />
      )}
    </>
  );
};
