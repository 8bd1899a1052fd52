import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet, View} from 'react-native';
import Modal from 'react-native-modal';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import type {ColorTokens} from '../../helpers/colors';
import {RADII} from '../../helpers/layout';
import {useThemedStyles} from '../../helpers/theme';
import {clearHistory, selectHistoryCount} from '../../store/history';
import {useAppDispatch, usePausableSelector} from '../../store/hooks';
import {clearVocabulary, selectVocabCount} from '../../store/vocabulary';
import {Button} from '../controls/Button';
import {commonMessages} from '../messages';
import {ThemedText} from '../ThemedText';
import {messages} from './messages';

// react-native-modal forwards both to React Native's Modal, but its types lack the second.
const EDGE_TO_EDGE_PROPS = {
  statusBarTranslucent: true,
  navigationBarTranslucent: true,
};

const LISTS = {
  history: {
    title: messages.historyTitle,
    description: messages.historyDescription,
    selectCount: selectHistoryCount,
    clearList: clearHistory,
  },
  vocabulary: {
    title: messages.vocabularyTitle,
    description: messages.vocabularyDescription,
    selectCount: selectVocabCount,
    clearList: clearVocabulary,
  },
};

export type ListName = keyof typeof LISTS;

interface Props {
  listName: ListName;
  isVisible: boolean;
  onClose(): void;
}

export const ClearListDialog: FC<Props> = ({listName, isVisible, onClose}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const styles = useThemedStyles(createStyles);
  const frame = useSafeAreaFrame();
  const {title, description, selectCount, clearList} = LISTS[listName];
  // The count must not change to 0 during the exit animation.
  const count = usePausableSelector(selectCount, {isPaused: !isVisible});

  const confirmClear = () => {
    onClose();
    dispatch(clearList());
  };

  return (
    <Modal
      isVisible={isVisible}
      animationIn="fadeIn"
      animationOut="fadeOut"
      backdropOpacity={0.55}
      deviceHeight={frame.height}
      {...EDGE_TO_EDGE_PROPS}
      useNativeDriver
      style={styles.container}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}>
      <View
        role="alertdialog"
        aria-modal
        style={styles.dialog}
        onAccessibilityEscape={onClose}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}>
          <ThemedText role="heading" variant="heading">
            {formatMessage(title)}
          </ThemedText>
          <ThemedText variant="body" color="textSecondary">
            {formatMessage(description, {count})}
          </ThemedText>
          <View style={styles.actions}>
            <Button
              label={formatMessage(commonMessages.cancel)}
              variant="neutral"
              style={styles.action}
              onPress={onClose}
            />
            <Button
              label={formatMessage(commonMessages.clearAll)}
              variant="destructive"
              style={styles.action}
              onPress={confirmClear}
            />
          </View>
        </ScrollView>
      </View>
    </Modal>
  );
};

const createStyles = (colors: ColorTokens) =>
  StyleSheet.create({
    container: {marginHorizontal: 28, marginVertical: 48},
    dialog: {
      flexShrink: 1,
      borderRadius: RADII.sheet,
      borderWidth: 1,
      borderColor: colors.glassBorder,
      backgroundColor: colors.surface,
    },
    content: {padding: 24, gap: 8},
    actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: 14},
    action: {flexGrow: 1},
  });
