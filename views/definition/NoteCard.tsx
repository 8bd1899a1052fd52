import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Touchable} from '../../components/controls/Touchable';
import {Icon} from '../../components/Icon';
import {ThemedText} from '../../components/ThemedText';
import {NoteText} from '../../components/words/NoteText';
import type {VocabItem} from '../../store/vocabulary';
import {messages} from './messages';
import {SheetCard} from './SheetCard';

interface Props {
  item: VocabItem;
  onPress(): void;
}

export const NoteCard: FC<Props> = ({item: {note, headword}, onPress}) => {
  const {formatMessage} = useIntl();
  return (
    <Touchable
      accessibilityHint={formatMessage(messages.editNote)}
      onPress={onPress}>
      <SheetCard
        title={formatMessage(messages.noteTitle)}
        accessory={<Icon glyph="edit" size={18} color="textSecondary" />}>
        {note === null ? (
          <ThemedText variant="example" color="textSecondary">
            {formatMessage(messages.notePlaceholder)}
          </ThemedText>
        ) : (
          <NoteText note={note} headword={headword} />
        )}
      </SheetCard>
    </Touchable>
  );
};
