import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/controls/Button';
import {useDoubleTapGuard} from '../../helpers/useDoubleTapGuard';
import type {ReviewAnswer} from '../../store/reviewSchedule';
import {messages} from './messages';

interface Props {
  onAnswer(answer: ReviewAnswer): void;
}

export const AnswerButtons: FC<Props> = ({onAnswer}) => {
  const {formatMessage} = useIntl();
  const isGuarded = useDoubleTapGuard();
  return (
    <View style={[styles.buttons, isGuarded && styles.inputBlocked]}>
      <Button
        label={formatMessage(messages.again)}
        variant="secondary"
        style={styles.button}
        onPress={() => onAnswer('again')}
      />
      <Button
        label={formatMessage(messages.gotIt)}
        style={styles.button}
        onPress={() => onAnswer('gotIt')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: 10},
  inputBlocked: {pointerEvents: 'box-only'},
  button: {flex: 1},
});
