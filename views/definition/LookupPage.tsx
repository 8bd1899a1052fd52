import {memo} from 'react';
import {useServices} from '../../services/ServicesContext';
import type {SheetPage} from '../../store/sheet';
import {EntryPage} from './EntryPage';
import {NotFoundPage} from './NotFoundPage';
import {WordPartsPage} from './WordPartsPage';

export const LookupPage = memo<SheetPage>(page => {
  const {dictionary} = useServices();
  const {entry, parts, alternateHeadwords, formSenses} = dictionary.lookUpWord(
    page.word,
  );

  if (entry === null) {
    return <NotFoundPage {...page} />;
  }
  if (parts.length > 0) {
    return <WordPartsPage {...page} parts={parts} />;
  }
  return (
    <EntryPage
      {...page}
      entry={entry}
      alternateHeadwords={alternateHeadwords}
      formSenses={formSenses}
    />
  );
});
