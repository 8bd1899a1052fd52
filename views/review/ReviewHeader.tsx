import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {CloseButton} from '../../components/controls/CloseButton';
import {ThemedText} from '../../components/ThemedText';
import {messages} from './messages';
import {ProgressBar} from './ProgressBar';

interface Props {
  answeredCount: number;
  total: number;
  onClose(): void;
}

export const ReviewHeader: FC<Props> = ({answeredCount, total, onClose}) => {
  const {formatMessage} = useIntl();
  const position = Math.min(answeredCount + 1, total);
  return (
    <View style={styles.header}>
      <CloseButton onPress={onClose} />
      <ProgressBar fraction={position / total} />
      <ThemedText variant="label" color="textSecondary" style={styles.counter}>
        {formatMessage(messages.progress, {position, total})}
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
