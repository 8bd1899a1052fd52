import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/controls/Button';
import {SCREEN_MARGIN} from '../../helpers/layout';
import {useDoubleTapGuard} from '../../helpers/useDoubleTapGuard';
import type {ReviewAnswer} from '../../store/reviewSchedule';
import {messages} from './messages';

interface Props {
  isRevealed: boolean;
  onReveal(): void;
  onAnswer(answer: ReviewAnswer): void;
}

export const ReviewActions: FC<Props> = ({isRevealed, onReveal, onAnswer}) => {
  const {formatMessage} = useIntl();
  const guardStyle = useDoubleTapGuard(isRevealed);
  return (
    <View style={[styles.row, guardStyle]}>
      {isRevealed ? (
        <>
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
        </>
      ) : (
        <Button
          label={formatMessage(messages.reveal)}
          style={styles.button}
          onPress={onReveal}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 10,
    paddingTop: SCREEN_MARGIN,
    paddingBottom: 8,
  },
  button: {flex: 1},
});
