import type {FC} from 'react';
import {ToastHost} from '../../components/toasts/ToastHost';
import {useBottomInset} from '../../helpers/layout';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsSheetClosing, selectSheetPages} from '../../store/sheet';
import {closeSheet} from '../../store/thunks/sheet';
import {BottomSheet} from './BottomSheet';
import {LookupPage} from './LookupPage';

export const Definition: FC = () => {
  const dispatch = useAppDispatch();
  const pages = useAppSelector(selectSheetPages);
  const isClosing = useAppSelector(selectIsSheetClosing);
  const bottomInset = useBottomInset();
  const page = pages.at(-1);
  return (
    <>
      <BottomSheet isClosing={isClosing} onClose={() => dispatch(closeSheet())}>
        {page && <LookupPage key={pages.length} {...page} />}
      </BottomSheet>
      <ToastHost bottomOffset={bottomInset} />
    </>
  );
};
