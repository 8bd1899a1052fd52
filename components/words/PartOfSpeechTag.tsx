import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {getWordClass} from '../../dictionary/getWordClass';
import type {Sense} from '../../dictionary/types';
import {applyOpacity, TAG_BACKGROUND_OPACITY} from '../../helpers/colors';
import {useColorTokens} from '../../helpers/theme';
import {ThemedText} from '../ThemedText';
import {wordClassMessages} from './messages';

interface Props {
  sense: Sense;
}

export const PartOfSpeechTag: FC<Props> = ({sense}) => {
  const {formatMessage} = useIntl();
  const colors = useColorTokens();
  const backgroundColor = applyOpacity(
    colors[sense.pos],
    TAG_BACKGROUND_OPACITY,
  );
  return (
    <View style={[styles.tag, {backgroundColor}]}>
      <ThemedText role="heading" variant="label" color={sense.pos}>
        {formatMessage(wordClassMessages[getWordClass(sense)])}
      </ThemedText>
    </View>
  );
};

const styles = StyleSheet.create({
  tag: {paddingVertical: 4, paddingHorizontal: 11, borderRadius: 9},
});
