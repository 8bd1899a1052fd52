import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '../../components/controls/Touchable';
import {Icon} from '../../components/Icon';
import {ThemedText} from '../../components/ThemedText';
import {useServices} from '../../services/ServicesContext';

interface Props {
  word: string;
  onPress(): void;
}

export const EntryLink: FC<Props> = ({word, onPress}) => {
  const {dictionary} = useServices();
  return (
    <Touchable role="link" style={styles.link} onPress={onPress}>
      <View style={styles.texts}>
        <ThemedText variant="rowTitle" color="accent">
          {word}
        </ThemedText>
        <ThemedText variant="caption" numberOfLines={2}>
          {dictionary.summarizeWord(word)?.firstSense.definition}
        </ThemedText>
      </View>
      <Icon glyph="right" size={16} color="accent" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 10,
    paddingHorizontal: 16,
  },
  texts: {flex: 1},
});
