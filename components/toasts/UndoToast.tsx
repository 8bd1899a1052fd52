import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {undoRemovals} from '../../store/thunks/undo';
import {selectRemovedItems} from '../../store/undo';
import {messages} from './messages';
import {Toast} from './Toast';

export const UndoToast: FC = () => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {historyItems, vocabItems} = useAppSelector(selectRemovedItems);
  const words = [
    ...historyItems.map(item => item.word),
    ...vocabItems.map(item => item.headword),
  ];
  return (
    <Toast
      text={formatMessage(messages.removed, {
        count: words.length,
        word: words[0],
      })}
      action={{
        label: formatMessage(messages.undo),
        onPress: () => dispatch(undoRemovals()),
      }}
    />
  );
};
