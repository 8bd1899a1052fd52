import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {SectionTitle} from '../../components/layout/SectionTitle';
import {formatLocalDate} from '../../helpers/dates';
import {messages} from './messages';

interface Props {
  date: Date;
  now: Date;
}

export const DayTitle: FC<Props> = ({date, now}) => {
  const {formatMessage} = useIntl();
  switch (differenceInCalendarDays(now, date)) {
    case 0:
      return <SectionTitle title={formatMessage(messages.today)} />;
    case 1:
      return <SectionTitle title={formatMessage(messages.yesterday)} />;
    default:
      return <SectionTitle title={formatLocalDate(date, now)} />;
  }
};
