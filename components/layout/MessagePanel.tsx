import type {FC, PropsWithChildren} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import type {ColorTokens} from '../../helpers/colors';
import {RADII, SCREEN_MARGIN, useContentPadding} from '../../helpers/layout';
import {useThemedStyles} from '../../helpers/theme';
import {Icon, type IconGlyph} from '../Icon';
import {ThemedText} from '../ThemedText';

const SHORT_SCREEN_HEIGHT = 640;

interface Props extends PropsWithChildren {
  glyph: IconGlyph;
  title: string;
  description: string;
  /** Keeps the panel at the top, clear of the keyboard. */
  isCompact?: boolean;
}

/** An empty or error state. `children` are its actions. */
export const MessagePanel: FC<Props> = ({
  glyph,
  title,
  description,
  isCompact = false,
  children,
}) => {
  const styles = useThemedStyles(createStyles);
  const {paddingBottom} = useContentPadding();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const circleSize = isCompact || isShortScreen ? 64 : 96;
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.panel,
        !isCompact && styles.centered,
        {paddingBottom},
      ]}>
      <View
        style={[styles.iconCircle, {width: circleSize, height: circleSize}]}>
        <Icon glyph={glyph} size={circleSize * 0.46} color="accent" />
      </View>
      <ThemedText
        role="heading"
        variant="heading"
        isCentered
        style={styles.title}>
        {title}
      </ThemedText>
      <ThemedText variant="body" color="textSecondary" isCentered>
        {description}
      </ThemedText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
};

const createStyles = (colors: ColorTokens) =>
  StyleSheet.create({
    panel: {paddingTop: SCREEN_MARGIN, paddingHorizontal: '10%'},
    centered: {flexGrow: 1, justifyContent: 'center'},
    iconCircle: {
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.capsule,
      backgroundColor: colors.accentSoft,
    },
    title: {alignSelf: 'center', maxWidth: 256, marginTop: 22, marginBottom: 8},
    actions: {marginTop: 22, gap: 10},
  });
