import type {FC, PropsWithChildren} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/controls/Button';
import {useDoubleTapGuard} from '../../helpers/useDoubleTapGuard';
import type {ReviewAnswer} from '../../store/reviewSchedule';
import {messages} from './messages';

interface Props {
  isRevealed: boolean;
  onReveal(): void;
  onAnswer(answer: ReviewAnswer): void;
}

/** Each row replaces the button that was just tapped, so it ignores the rest of a double tap. */
const ButtonRow: FC<PropsWithChildren> = ({children}) => {
  const isGuarded = useDoubleTapGuard();
  return (
    <View style={[styles.row, isGuarded && styles.inputBlocked]}>
      {children}
    </View>
  );
};

export const ReviewActions: FC<Props> = ({isRevealed, onReveal, onAnswer}) => {
  const {formatMessage} = useIntl();
  // The keys remount the row, which restarts its guard.
  return isRevealed ? (
    <ButtonRow key="answer">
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
    </ButtonRow>
  ) : (
    <ButtonRow key="reveal">
      <Button
        label={formatMessage(messages.reveal)}
        style={styles.button}
        onPress={onReveal}
      />
    </ButtonRow>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 10},
  inputBlocked: {pointerEvents: 'box-only'},
  button: {flex: 1},
});
