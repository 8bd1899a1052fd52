import {
  useContext,
  useRef,
  useState,
  type FC,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {CloseButton} from '../../components/controls/CloseButton';
import {IconButton} from '../../components/controls/IconButton';
import type {ColorTokens} from '../../helpers/colors';
import {
  SCREEN_MARGIN,
  SHEET_MARGIN,
  useBottomInset,
} from '../../helpers/layout';
import {useThemedStyles} from '../../helpers/theme';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {popSheetPage, selectHasPreviousPage} from '../../store/sheet';
import {closeSheet} from '../../store/thunks/sheet';
import {messages} from './messages';
import {SheetDragContext, SheetScrollContext} from './sheetContexts';

/** How far a header button extends into the sheet's margin, which aligns its icon with the text. */
export const HEADER_BUTTON_OUTSET = 10;
const CLOSE_OVERSCROLL_DISTANCE = 70;

interface Props extends PropsWithChildren {
  title: ReactNode;
  subtitle: ReactNode;
}

/** A fixed header that drags the sheet, above `children` that scroll. */
export const PageLayout: FC<Props> = ({title, subtitle, children}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const styles = useThemedStyles(createStyles);
  const createDragGesture = useContext(SheetDragContext);
  const hasPreviousPage = useAppSelector(selectHasPreviousPage);
  const scrollViewRef = useRef<ScrollView>(null);
  // The page never shrinks: removing a note would move the star from under the user's finger.
  const [minHeight, setMinHeight] = useState(0);
  const paddingBottom = useBottomInset() + SCREEN_MARGIN;

  return (
    <>
      <GestureDetector gesture={createDragGesture()}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.dragHandle} />
          <View style={styles.titleRow}>
            {hasPreviousPage && (
              <View style={styles.backButton}>
                <IconButton
                  label={formatMessage(messages.back)}
                  glyph="arrow-left"
                  onPress={() => dispatch(popSheetPage())}
                />
              </View>
            )}
            <View style={styles.title}>{title}</View>
            <CloseButton onPress={() => dispatch(closeSheet())} />
          </View>
          {subtitle}
        </View>
      </GestureDetector>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.body, {minHeight, paddingBottom}]}
        onContentSizeChange={(_width, height) =>
          setMinHeight(Math.floor(height))
        }
        onScrollEndDrag={({nativeEvent}) => {
          if (nativeEvent.contentOffset.y < -CLOSE_OVERSCROLL_DISTANCE) {
            dispatch(closeSheet());
          }
        }}>
        <SheetScrollContext value={scrollViewRef}>
          {children}
        </SheetScrollContext>
      </ScrollView>
    </>
  );
};

const createStyles = (colors: ColorTokens) =>
  StyleSheet.create({
    header: {zIndex: 1, paddingHorizontal: SHEET_MARGIN, paddingBottom: 10},
    dragHandle: {
      alignSelf: 'center',
      width: 38,
      height: 5,
      marginTop: 8,
      marginBottom: 14,
      borderRadius: 3,
      opacity: 0.5,
      backgroundColor: colors.outline,
    },
    titleRow: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      marginRight: -HEADER_BUTTON_OUTSET,
    },
    backButton: {marginLeft: -HEADER_BUTTON_OUTSET},
    title: {flex: 1, alignSelf: 'center'},
    body: {gap: 18, paddingTop: 4, paddingHorizontal: SHEET_MARGIN},
  });
