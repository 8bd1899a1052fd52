import {useEffect, useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet, type LayoutChangeEvent} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {MIN_TARGET_SIZE} from '../../helpers/layout';
import {useAnnouncement} from '../../helpers/useAnnouncement';
import type {WordChip} from '../../recognition/types';
import {messages} from './messages';
import {ScanChip} from './ScanChip';

const EDGE_PADDING = 12;
const FADE_IN = FadeIn.duration(220);

interface Props<Chip> {
  chips: Chip[];
  width: number;
  /** The word to outline and center. Without one, the strip scrolls to the first rare word. */
  selectedWord: string | null;
  onChipPress(chip: Chip): void;
}

export const ChipStrip = <Chip extends Pick<WordChip, 'word' | 'isRare'>>({
  chips,
  width,
  selectedWord,
  onChipPress,
}: Props<Chip>) => {
  const {formatMessage} = useIntl();
  const scrollViewRef = useRef<ScrollView>(null);
  const [targetCenter, setTargetCenter] = useState(0);
  const targetWord = selectedWord ?? chips.find(chip => chip.isRare)?.word;
  // The wide padding lets the first and last chips reach the center.
  const paddingHorizontal =
    selectedWord === null ? EDGE_PADDING : (width - MIN_TARGET_SIZE) / 2;
  const summary = formatMessage(messages.wordCount, {count: chips.length});

  useAnnouncement(summary);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, targetCenter - width / 2),
      animated: false,
    });
  }, [targetCenter, width]);

  const measureTarget = ({nativeEvent: {layout}}: LayoutChangeEvent) =>
    setTargetCenter(layout.x + layout.width / 2);

  return (
    <Animated.View role="toolbar" aria-label={summary} entering={FADE_IN}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.chips, {paddingHorizontal}]}>
        {chips.map(chip => (
          <ScanChip
            key={chip.word}
            word={chip.word}
            isRare={chip.isRare}
            isSelected={chip.word === selectedWord}
            onLayout={chip.word === targetWord ? measureTarget : undefined}
            onPress={() => onChipPress(chip)}
          />
        ))}
      </ScrollView>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  chips: {flexGrow: 1, justifyContent: 'center'},
});
