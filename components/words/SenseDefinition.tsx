import type {FC} from 'react';
import {useIntl} from 'react-intl';
import type {Sense} from '../../dictionary/types';
import {TEXT_STYLES} from '../../helpers/typography';
import {ThemedText} from '../ThemedText';
import {usageMessages} from './messages';

interface Props {
  sense: Sense;
  isCentered?: boolean;
}

export const SenseDefinition: FC<Props> = ({
  sense: {definition, usageLabel},
  isCentered,
}) => {
  const {formatMessage} = useIntl();
  return (
    <ThemedText variant="definition" isCentered={isCentered}>
      {usageLabel && (
        <ThemedText
          variant="smallButton"
          color={usageLabel === 'offensive' ? 'danger' : 'textSecondary'}
          style={{lineHeight: TEXT_STYLES.definition.lineHeight}}>
          {formatMessage(usageMessages[usageLabel])} ·{' '}
        </ThemedText>
      )}
      {definition}
    </ThemedText>
  );
};
