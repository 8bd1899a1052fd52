import {memo} from 'react';
import {useIntl} from 'react-intl';
import {SwipeableWordRow} from '../../components/lists/SwipeableWordRow';
import {ThemedText} from '../../components/ThemedText';
import {wordClassMessages} from '../../components/words/messages';
import {SpeakerButton} from '../../components/words/SpeakerButton';
import {getWordClass} from '../../dictionary/getWordClass';
import {useServices} from '../../services/ServicesContext';
import {useAppDispatch} from '../../store/hooks';
import {findSavedSense} from '../../store/savedEntry';
import {openSheet} from '../../store/thunks/sheet';
import {removeVocabItem, type VocabItem} from '../../store/vocabulary';
import {messages} from './messages';

interface Props {
  item: VocabItem;
}

export const VocabularyRow = memo<Props>(({item}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {dictionary} = useServices();
  const sense = findSavedSense(item, dictionary);
  return (
    <SwipeableWordRow
      itemId={item.id}
      word={item.headword}
      annotation={
        sense && (
          <ThemedText variant="label" color={sense.pos}>
            {formatMessage(wordClassMessages[getWordClass(sense)])}
          </ThemedText>
        )
      }
      description={sense && sense.definition}
      descriptionColor="text"
      example={sense?.examples[0]}
      accessory={<SpeakerButton word={item.headword} variant="plain" />}
      removeLabel={formatMessage(messages.remove)}
      onRemove={() => dispatch(removeVocabItem(item))}
      onPress={() => dispatch(openSheet(item.headword, 'vocabulary'))}
    />
  );
});
