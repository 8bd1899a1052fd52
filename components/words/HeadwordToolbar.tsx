import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {Pronunciation} from './Pronunciation';
import {SpeakerButton} from './SpeakerButton';
import {StarButton} from './StarButton';

interface Props extends PropsWithChildren {
  headword: string;
  pronunciations: string[];
  isStarred: boolean;
  onStarPress(): void;
}

/** `children` appear under the pronunciation. */
export const HeadwordToolbar: FC<Props> = ({
  headword,
  pronunciations,
  isStarred,
  onStarPress,
  children,
}) => (
  <View style={styles.toolbar}>
    <View style={styles.texts}>
      <Pronunciation transcriptions={pronunciations} />
      {children}
    </View>
    <SpeakerButton word={headword} variant="primary" />
    <StarButton
      word={headword}
      isStarred={isStarred}
      isProminent
      onPress={onStarPress}
    />
  </View>
);

const styles = StyleSheet.create({
  toolbar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  texts: {flex: 1},
});
