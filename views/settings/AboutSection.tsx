import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {SettingsRow} from '../../components/lists/SettingsRow';
import {SettingsSection} from '../../components/lists/SettingsSection';
import {useServices} from '../../services/ServicesContext';
import {LinkRow} from './LinkRow';
import {messages} from './messages';

export const AboutSection: FC = () => {
  const {formatMessage} = useIntl();
  const {dictionary} = useServices();
  return (
    <SettingsSection title={formatMessage(messages.aboutTitle)}>
      <LinkRow
        glyph="play-circle"
        label={formatMessage(messages.replayTutorial)}
        modalName="Tutorial"
      />
      <LinkRow
        glyph="file-text"
        label={formatMessage(messages.licenses)}
        modalName="Licenses"
      />
      <SettingsRow
        glyph="read"
        label={formatMessage(messages.dictionaryVersion)}
        description={dictionary.version ?? formatMessage(messages.unavailable)}
      />
    </SettingsSection>
  );
};
