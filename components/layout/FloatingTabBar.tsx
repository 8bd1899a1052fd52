import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Platform, StyleSheet} from 'react-native';
import type {ColorTokens} from '../../helpers/colors';
import {
  RADII,
  SCREEN_MARGIN,
  TAB_BAR_HEIGHT,
  useBottomInset,
} from '../../helpers/layout';
import {useThemedStyles} from '../../helpers/theme';
import {TAB_NAMES, type TabName} from '../../services/Navigator';
import {useAppDispatch} from '../../store/hooks';
import {switchTab} from '../../store/thunks/navigation';
import {Touchable} from '../controls/Touchable';
import {GlassSurface} from '../GlassSurface';
import {Icon, type IconGlyph} from '../Icon';
import {tabMessages} from '../messages';
import {ThemedText} from '../ThemedText';

const MAX_LABEL_FONT_SCALE = 1.1;

const TAB_GLYPHS: Record<TabName, IconGlyph> = {
  Scanner: 'scan',
  Vocabulary: 'star',
  History: 'history',
  Settings: 'setting',
};

// iOS has no traits for "tablist" and "tab"; its tabs are buttons in a tab bar.
const ROLES =
  Platform.OS === 'ios'
    ? ({bar: 'tabbar', tab: 'button'} as const)
    : ({bar: 'tablist', tab: 'tab'} as const);

interface Props {
  selectedTab: TabName;
}

export const FloatingTabBar: FC<Props> = ({selectedTab}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const styles = useThemedStyles(createStyles);
  const bottom = useBottomInset();

  return (
    <GlassSurface accessibilityRole={ROLES.bar} style={[styles.bar, {bottom}]}>
      {TAB_NAMES.map(name => {
        const isSelected = name === selectedTab;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role={ROLES.tab}
            aria-selected={isSelected}
            style={[styles.tab, isSelected && styles.selectedTab]}
            onPress={() => dispatch(switchTab(name))}>
            <Icon glyph={TAB_GLYPHS[name]} size={24} color={color} />
            <ThemedText
              variant="tabLabel"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
              {formatMessage(tabMessages[name])}
            </ThemedText>
          </Touchable>
        );
      })}
    </GlassSurface>
  );
};

const createStyles = (colors: ColorTokens) =>
  StyleSheet.create({
    bar: {
      position: 'absolute',
      left: SCREEN_MARGIN,
      right: SCREEN_MARGIN,
      height: TAB_BAR_HEIGHT,
      flexDirection: 'row',
      padding: 5,
      borderRadius: RADII.capsule,
      boxShadow: '0 8px 24px rgba(0, 0, 0, 0.16)',
    },
    tab: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      borderRadius: RADII.capsule,
    },
    selectedTab: {backgroundColor: colors.accentSoft},
  });
