import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {CloseButton} from '../../components/controls/CloseButton';
import {ThemedText} from '../../components/ThemedText';
import {messages} from './messages';
import {ProgressBar} from './ProgressBar';

interface Props {
  answeredCount: number;
  cardCount: number;
  onClose(): void;
}

export const ReviewHeader: FC<Props> = ({
  answeredCount,
  cardCount,
  onClose,
}) => {
  const {formatMessage} = useIntl();
  const position = Math.min(answeredCount + 1, cardCount);
  return (
    <View style={styles.header}>
      <CloseButton onPress={onClose} />
      <ProgressBar fraction={position / cardCount} />
      <ThemedText variant="label" color="textSecondary" style={styles.counter}>
        {formatMessage(messages.progress, {position, total: cardCount})}
      </ThemedText>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 10,
    paddingLeft: 10,
    paddingRight: 22,
  },
  counter: {minWidth: 62, textAlign: 'right'},
});
