import {useContext, useEffect, useRef, useState, type FC} from 'react';
import {useIntl} from 'react-intl';
import {Keyboard, StyleSheet, View} from 'react-native';
import {ThemedTextInput} from '../../components/controls/ThemedTextInput';
import {ThemedText} from '../../components/ThemedText';
import {TEXT_STYLES} from '../../helpers/typography';
import {useAppDispatch} from '../../store/hooks';
import {
  MAX_NOTE_LENGTH,
  updateVocabItem,
  type VocabItem,
} from '../../store/vocabulary';
import {messages} from './messages';
import {SheetCard} from './SheetCard';
import {SheetScrollContext} from './sheetContexts';

const MIN_LINE_COUNT = 5;

interface Props {
  item: VocabItem;
  onClose(): void;
}

export const NoteEditor: FC<Props> = ({item, onClose}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const scrollViewRef = useContext(SheetScrollContext);
  const offsetRef = useRef(0);
  const title = formatMessage(messages.noteTitle);
  const [draft, setDraft] = useState(item.note ?? '');

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollViewRef.current?.scrollTo({y: offsetRef.current}),
    );
    return () => subscription.remove();
  }, [scrollViewRef]);

  const saveDraft = (text: string) => {
    setDraft(text);
    dispatch(updateVocabItem({id: item.id, note: text.trim() || null}));
  };

  return (
    <View
      onLayout={({nativeEvent}) => {
        offsetRef.current = nativeEvent.layout.y;
      }}>
      <SheetCard
        title={title}
        accessory={
          <ThemedText
            variant="label"
            color={draft.length < MAX_NOTE_LENGTH ? 'accent' : 'danger'}>
            {formatMessage(messages.noteLength, {
              length: draft.length,
              maxLength: MAX_NOTE_LENGTH,
            })}
          </ThemedText>
        }>
        <ThemedTextInput
          aria-label={title}
          value={draft}
          placeholder={formatMessage(messages.notePlaceholder)}
          maxLength={MAX_NOTE_LENGTH}
          autoFocus
          multiline
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          style={styles.input}
          onChangeText={saveDraft}
          onBlur={onClose}
        />
      </SheetCard>
    </View>
  );
};

const styles = StyleSheet.create({
  input: {
    ...TEXT_STYLES.example,
    minHeight: MIN_LINE_COUNT * TEXT_STYLES.example.lineHeight,
    verticalAlign: 'top',
  },
});
