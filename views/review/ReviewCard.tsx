import {useMemo, useRef, useState, type FC} from 'react';
import {useIntl} from 'react-intl';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {ThemedText} from '../../components/ThemedText';
import {Headword} from '../../components/words/Headword';
import {NoteText} from '../../components/words/NoteText';
import {Pronunciation} from '../../components/words/Pronunciation';
import {SpeakerButton} from '../../components/words/SpeakerButton';
import type {ColorTokens} from '../../helpers/colors';
import {RADII, SCREEN_MARGIN, useBottomInset} from '../../helpers/layout';
import {useThemedStyles} from '../../helpers/theme';
import {useServices} from '../../services/ServicesContext';
import type {ReviewAnswer} from '../../store/reviewSchedule';
import {findSavedEntry} from '../../store/savedEntry';
import type {VocabItem} from '../../store/vocabulary';
import {MainSenses} from './MainSenses';
import {messages} from './messages';
import {ReviewActions} from './ReviewActions';

const CARD_PADDING = 24;
const MIN_SCREEN_HEIGHT = 568;

interface Props {
  item: VocabItem;
  onAnswer(answer: ReviewAnswer): void;
}

export const ReviewCard: FC<Props> = ({item, onAnswer}) => {
  const {formatMessage} = useIntl();
  const {dictionary} = useServices();
  const styles = useThemedStyles(createStyles);
  const paddingBottom = useBottomInset();
  // A fixed offset, unlike centering, keeps the word still when the senses appear.
  const paddingTop =
    CARD_PADDING +
    Math.max(0, useWindowDimensions().height - MIN_SCREEN_HEIGHT) / 3;
  const scrollViewRef = useRef<ScrollView>(null);
  const [isRevealed, setIsRevealed] = useState(false);
  const entry = useMemo(
    () => findSavedEntry(item, dictionary),
    [item, dictionary],
  );
  const revealSenses = () => setIsRevealed(true);

  return (
    <View style={[styles.container, {paddingBottom}]}>
      <View style={styles.card}>
        <Pressable
          accessible={false}
          style={[styles.header, {paddingTop}]}
          onPress={revealSenses}>
          <View style={styles.word}>
            <Headword
              text={item.headword}
              reservedWidth={2 * (SCREEN_MARGIN + CARD_PADDING)}
              isCentered
            />
            <Pronunciation transcriptions={entry?.pronunciations ?? []} />
          </View>
          <SpeakerButton
            word={item.headword}
            variant="secondary"
            tooltipPlacement="above"
          />
        </Pressable>
        <ScrollView
          ref={scrollViewRef}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.scrollContent}
          onContentSizeChange={() =>
            isRevealed && scrollViewRef.current?.scrollToEnd()
          }>
          <Pressable
            accessible={false}
            style={styles.content}
            onPress={revealSenses}>
            {item.note !== null && (
              <NoteText note={item.note} headword={item.headword} isCentered />
            )}
            <View style={styles.senses}>
              {isRevealed ? (
                <MainSenses entry={entry} />
              ) : (
                <ThemedText variant="body" color="textSecondary" isCentered>
                  {formatMessage(messages.prompt)}
                </ThemedText>
              )}
            </View>
          </Pressable>
        </ScrollView>
      </View>
      <ReviewActions
        isRevealed={isRevealed}
        onReveal={revealSenses}
        onAnswer={onAnswer}
      />
    </View>
  );
};

const createStyles = (colors: ColorTokens) =>
  StyleSheet.create({
    container: {flex: 1, paddingHorizontal: SCREEN_MARGIN},
    card: {flex: 1, borderRadius: RADII.card, backgroundColor: colors.surface},
    header: {gap: 14, paddingBottom: 10, paddingHorizontal: CARD_PADDING},
    scrollContent: {flexGrow: 1},
    content: {
      flexGrow: 1,
      gap: 18,
      padding: CARD_PADDING,
      paddingTop: 8,
    },
    word: {alignItems: 'center'},
    senses: {
      marginTop: 8,
      paddingTop: 26,
      borderTopWidth: 1,
      borderColor: colors.separator,
    },
  });
