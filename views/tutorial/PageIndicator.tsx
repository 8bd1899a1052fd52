import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {ColorTokens} from '../../helpers/colors';
import {RADII} from '../../helpers/layout';
import {useThemedStyles} from '../../helpers/theme';
import {useAnnouncement} from '../../helpers/useAnnouncement';
import {messages} from './messages';

interface Props {
  pageIndex: number;
  pageCount: number;
}

export const PageIndicator: FC<Props> = ({pageIndex, pageCount}) => {
  const styles = useThemedStyles(createStyles);
  const label = useIntl().formatMessage(messages.position, {
    position: pageIndex + 1,
    total: pageCount,
  });
  useAnnouncement(label);
  return (
    <View accessible aria-label={label} style={styles.dots}>
      {Array.from({length: pageCount}, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index === pageIndex && styles.currentDot]}
        />
      ))}
    </View>
  );
};

const createStyles = (colors: ColorTokens) =>
  StyleSheet.create({
    dots: {flexDirection: 'row', justifyContent: 'center', gap: 7},
    dot: {
      width: 7,
      height: 7,
      borderRadius: RADII.capsule,
      opacity: 0.5,
      backgroundColor: colors.outline,
    },
    currentDot: {width: 22, opacity: 1, backgroundColor: colors.accent},
  });
