import type {FC} from 'react';
import {BackHandler, StyleSheet} from 'react-native';
import Modal from 'react-native-modal';
import {SCREEN_MARGIN} from '../../helpers/layout';
import {useIsTopView} from '../../helpers/visibility';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {handleBackPress} from '../../store/thunks/backButton';
import {selectToastKind} from '../../store/toast';
import {selectCanUndo} from '../../store/undo';
import {StatusToast} from './StatusToast';
import {UndoToast} from './UndoToast';

interface Props {
  /** The height of the controls that the toasts must clear. */
  bottomOffset: number;
}

/** Every view mounts one, and only the top view's host draws. */
export const ToastHost: FC<Props> = ({bottomOffset}) => {
  const dispatch = useAppDispatch();
  const isTopView = useIsTopView();
  const toastKind = useAppSelector(selectToastKind);
  const canUndo = useAppSelector(selectCanUndo);

  // react-native-modal consumes Android's back button while it is visible.
  const forwardBackPress = () => {
    if (!dispatch(handleBackPress())) {
      BackHandler.exitApp();
    }
  };

  if (!isTopView || (toastKind === null && !canUndo)) {
    return null;
  }
  return (
    <Modal
      isVisible
      coverScreen={false}
      hasBackdrop={false}
      animationIn="fadeIn"
      animationInTiming={150}
      useNativeDriver
      style={[styles.container, {marginBottom: bottomOffset}]}
      onBackButtonPress={forwardBackPress}>
      {toastKind !== null && <StatusToast kind={toastKind} />}
      {canUndo && <UndoToast />}
    </Modal>
  );
};

const styles = StyleSheet.create({
  container: {
    justifyContent: 'flex-end',
    gap: 8,
    margin: SCREEN_MARGIN,
    paddingBottom: 12,
  },
});
