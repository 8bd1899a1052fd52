import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBottomInset, useTabBarInset} from '../../helpers/layout';
import {useColorTokens} from '../../helpers/theme';
import {useIsKeyboardVisible} from '../../helpers/useIsKeyboardVisible';
import type {TabName} from '../../services/Navigator';
import {ToastHost} from '../toasts/ToastHost';
import {BottomFade} from './BottomFade';
import {FloatingTabBar} from './FloatingTabBar';

interface Props extends PropsWithChildren {
  /** Draws the tab bar with this tab selected. */
  tab?: TabName;
}

export const Screen: FC<Props> = ({tab, children}) => {
  const {background} = useColorTokens();
  const {top} = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const tabBarInset = useTabBarInset();
  // Android shortens the view for the keyboard, which would lift the bar over the content.
  const hasTabBar = !useIsKeyboardVisible() && tab !== undefined;
  return (
    <View
      style={[styles.screen, {paddingTop: top, backgroundColor: background}]}>
      {children}
      {hasTabBar && <BottomFade height={tabBarInset} />}
      {hasTabBar && <FloatingTabBar selectedTab={tab} />}
      <ToastHost bottomOffset={hasTabBar ? tabBarInset : bottomInset} />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
});
