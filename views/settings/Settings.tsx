import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView} from 'react-native';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {tabMessages} from '../../components/messages';
import {useContentPadding} from '../../helpers/layout';
import {AboutSection} from './AboutSection';
import {AdsSection} from './AdsSection';
import {AppearanceSection} from './AppearanceSection';
import {SpeechSection} from './SpeechSection';
import {WordsSection} from './WordsSection';

export const Settings: FC = () => {
  const {formatMessage} = useIntl();
  const contentPadding = useContentPadding();
  return (
    <Screen tab="Settings">
      <ScreenHeader title={formatMessage(tabMessages.Settings)} />
      <ScrollView contentContainerStyle={contentPadding}>
        <AppearanceSection />
        <SpeechSection />
        <AdsSection />
        <WordsSection />
        <AboutSection />
      </ScrollView>
    </Screen>
  );
};
