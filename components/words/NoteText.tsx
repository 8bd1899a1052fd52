import {useMemo, type FC} from 'react';
import {findHeadwordSpan} from '../../recognition/findHeadwordSpan';
import {useServices} from '../../services/ServicesContext';
import {HighlightedText} from './HighlightedText';

interface Props {
  note: string;
  headword: string;
  isCentered?: boolean;
}

export const NoteText: FC<Props> = ({note, headword, isCentered}) => {
  const {dictionary} = useServices();
  const span = useMemo(
    () => findHeadwordSpan(note, headword, dictionary),
    [note, headword, dictionary],
  );
  return <HighlightedText text={note} span={span} isCentered={isCentered} />;
};
