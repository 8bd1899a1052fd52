import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/controls/Button';
import {commonMessages} from '../../components/messages';
import {useServices} from '../../services/ServicesContext';
import {useAppDispatch} from '../../store/hooks';
import type {SheetPage} from '../../store/sheet';
import {openSearch} from '../../store/thunks/navigation';
import {closeSheet} from '../../store/thunks/sheet';
import {messages} from './messages';
import {RelatedWords} from './RelatedWords';

/** The nearest headwords to a misread word, and a button to retype it. */
export const Corrections: FC<SheetPage> = ({word, sentence}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {dictionary} = useServices();
  return (
    <>
      <RelatedWords
        title={formatMessage(commonMessages.didYouMean)}
        words={dictionary.suggestHeadwords(word)}
        sentence={sentence}
      />
      <Button
        label={formatMessage(messages.editWord)}
        variant="secondary"
        glyph="edit"
        onPress={() => dispatch(closeSheet(openSearch(word)))}
      />
    </>
  );
};
