import {useMemo, type FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {Touchable} from '../../components/controls/Touchable';
import {Icon} from '../../components/Icon';
import {ThemedText} from '../../components/ThemedText';
import type {ColorTokens} from '../../helpers/colors';
import {RADII} from '../../helpers/layout';
import {useThemedStyles} from '../../helpers/theme';
import {useCurrentTime} from '../../helpers/useCurrentTime';
import {useAppDispatch} from '../../store/hooks';
import {filterDueItems} from '../../store/reviewQueue';
import {openModal} from '../../store/thunks/navigation';
import type {VocabItem} from '../../store/vocabulary';
import {messages} from './messages';

interface Props {
  items: readonly VocabItem[];
}

export const ReviewButton: FC<Props> = ({items}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const styles = useThemedStyles(createStyles);
  const now = useCurrentTime();
  const dueCount = useMemo(
    () => filterDueItems(items, now).length,
    [items, now],
  );

  if (dueCount === 0) {
    return null;
  }
  return (
    <Touchable
      style={styles.button}
      onPress={() => dispatch(openModal('Review'))}>
      <Icon glyph="read" size={24} color="onAccent" />
      <ThemedText variant="button" color="onAccent" style={styles.label}>
        {formatMessage(messages.review, {count: dueCount})}
      </ThemedText>
      <Icon glyph="right" size={16} color="onAccent" />
    </Touchable>
  );
};

const createStyles = (colors: ColorTokens) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      marginBottom: 12,
      paddingVertical: 13,
      paddingHorizontal: 18,
      borderRadius: RADII.card,
      backgroundColor: colors.accent,
    },
    label: {flex: 1},
  });
