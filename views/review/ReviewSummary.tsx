import {isToday} from 'date-fns/isToday';
import {isTomorrow} from 'date-fns/isTomorrow';
import type {FC} from 'react';
import {useIntl, type IntlShape} from 'react-intl';
import {Button} from '../../components/controls/Button';
import {MessagePanel} from '../../components/layout/MessagePanel';
import {commonMessages} from '../../components/messages';
import {formatLocalDate, formatLocalTime} from '../../helpers/dates';
import {useCurrentTime} from '../../helpers/useCurrentTime';
import {useAppSelector} from '../../store/hooks';
import {filterDueItems, findNextDueDate} from '../../store/reviewQueue';
import type {ReviewAnswer} from '../../store/reviewSchedule';
import {selectVocabItems} from '../../store/vocabulary';
import {messages} from './messages';

interface Props {
  answers: ReviewAnswer[];
  onNextRound(): void;
  onClose(): void;
}

const formatNextReview = (
  {formatMessage}: IntlShape,
  dueDate: Date,
  now: Date,
) => {
  if (isToday(dueDate)) {
    return formatMessage(messages.dueToday, {time: formatLocalTime(dueDate)});
  }
  return isTomorrow(dueDate)
    ? formatMessage(messages.dueTomorrow)
    : formatMessage(messages.dueLater, {date: formatLocalDate(dueDate, now)});
};

export const ReviewSummary: FC<Props> = ({answers, onNextRound, onClose}) => {
  const intl = useIntl();
  const items = useAppSelector(selectVocabItems);
  const now = useCurrentTime();
  const dueCount = filterDueItems(items, now).length;
  const nextReview =
    dueCount > 0
      ? intl.formatMessage(messages.dueNow, {count: dueCount})
      : formatNextReview(intl, findNextDueDate(items), now);

  return (
    <MessagePanel
      glyph="check"
      title={intl.formatMessage(messages.summaryTitle)}
      description={intl.formatMessage(messages.summaryDescription, {
        knownCount: answers.filter(answer => answer === 'gotIt').length,
        total: answers.length,
        nextReview,
      })}>
      <Button
        label={intl.formatMessage(commonMessages.done)}
        onPress={onClose}
      />
      {dueCount > 0 && (
        <Button
          label={intl.formatMessage(messages.nextRound)}
          variant="secondary"
          onPress={onNextRound}
        />
      )}
    </MessagePanel>
  );
};
