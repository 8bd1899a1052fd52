import type {FC} from 'react';
import {ToastHost} from '../../components/toasts/ToastHost';
import {useBottomInset} from '../../helpers/layout';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsSheetClosing, selectSheetPages} from '../../store/sheet';
import {closeSheet} from '../../store/thunks/sheet';
import {BottomSheet} from './BottomSheet';
import {PageStack} from './PageStack';

export const Definition: FC = () => {
  const dispatch = useAppDispatch();
  const pages = useAppSelector(selectSheetPages);
  const isClosing = useAppSelector(selectIsSheetClosing);
  const bottomInset = useBottomInset();
  return (
    <>
      <BottomSheet
        pageCount={pages.length}
        isClosing={isClosing}
        onClose={() => dispatch(closeSheet())}>
        <PageStack pages={pages} />
      </BottomSheet>
      <ToastHost bottomOffset={bottomInset} />
    </>
  );
};
