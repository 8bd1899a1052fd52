import type {FC} from 'react';
import {Headword} from '../../components/words/Headword';
import {MIN_TARGET_SIZE, SHEET_MARGIN} from '../../helpers/layout';
import {useAppSelector} from '../../store/hooks';
import {selectHasPreviousPage} from '../../store/sheet';
import {HEADER_BUTTON_OUTSET} from './PageLayout';

const HEADER_BUTTON_WIDTH = MIN_TARGET_SIZE - HEADER_BUTTON_OUTSET;

interface Props {
  text: string;
}

export const SheetHeadword: FC<Props> = ({text}) => {
  const buttonCount = useAppSelector(selectHasPreviousPage) ? 2 : 1;
  return (
    <Headword
      text={text}
      reservedWidth={2 * SHEET_MARGIN + buttonCount * HEADER_BUTTON_WIDTH}
    />
  );
};
