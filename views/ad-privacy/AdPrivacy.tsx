import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView} from 'react-native';
import type {IconGlyph} from '../../components/Icon';
import {ModalScreen} from '../../components/layout/ModalScreen';
import {SettingsRow} from '../../components/lists/SettingsRow';
import {SettingsSection} from '../../components/lists/SettingsSection';
import {SwitchRow} from '../../components/lists/SwitchRow';
import {useContentPadding} from '../../helpers/layout';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSettings, updateSettings} from '../../store/settings';
import {messages} from './messages';

interface DataRowProps {
  glyph: IconGlyph;
  category: 'pictures' | 'lookups' | 'savedWords' | 'identifiers' | 'usage';
}

const DataRow: FC<DataRowProps> = ({glyph, category}) => {
  const {formatMessage} = useIntl();
  return (
    <SettingsRow
      glyph={glyph}
      label={formatMessage(messages[category])}
      description={formatMessage(messages[`${category}Description`])}
    />
  );
};

export const AdPrivacy: FC = () => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const contentPadding = useContentPadding();
  const {personalizedAds} = useAppSelector(selectSettings);

  return (
    <ModalScreen name="AdPrivacy" title={formatMessage(messages.title)}>
      <ScrollView contentContainerStyle={contentPadding}>
        <SettingsSection
          title={formatMessage(messages.choiceTitle)}
          footer={formatMessage(messages.choiceFooter)}>
          <SwitchRow
            glyph="user"
            label={formatMessage(messages.personalizedAds)}
            isOn={personalizedAds}
            onChange={isOn => dispatch(updateSettings({personalizedAds: isOn}))}
          />
        </SettingsSection>
        <SettingsSection title={formatMessage(messages.privateTitle)}>
          <DataRow glyph="camera" category="pictures" />
          <DataRow glyph="scan" category="lookups" />
          <DataRow glyph="star" category="savedWords" />
        </SettingsSection>
        <SettingsSection
          title={formatMessage(messages.collectedTitle)}
          footer={formatMessage(messages.collectedFooter)}>
          <DataRow glyph="idcard" category="identifiers" />
          <DataRow glyph="bar-chart" category="usage" />
        </SettingsSection>
      </ScrollView>
    </ModalScreen>
  );
};
