import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Sense} from '../../dictionary/types';
import {applyOpacity, TAG_BACKGROUND_OPACITY} from '../../helpers/colors';
import {useColorTokens} from '../../helpers/theme';
import {ThemedText} from '../ThemedText';
import {wordClassMessages} from './messages';

interface Props {
  sense: Sense;
}

export const PartOfSpeechTag: FC<Props> = ({sense: {pos, wordClass}}) => {
  const {formatMessage} = useIntl();
  const colors = useColorTokens();
  const backgroundColor = applyOpacity(colors[pos], TAG_BACKGROUND_OPACITY);
  return (
    <View style={[styles.tag, {backgroundColor}]}>
      <ThemedText role="heading" variant="label" color={pos}>
        {formatMessage(wordClassMessages[wordClass ?? pos])}
      </ThemedText>
    </View>
  );
};

const styles = StyleSheet.create({
  tag: {paddingVertical: 4, paddingHorizontal: 11, borderRadius: 9},
});
