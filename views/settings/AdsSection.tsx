import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {SettingsRow} from '../../components/lists/SettingsRow';
import {SettingsSection} from '../../components/lists/SettingsSection';
import {selectBillingOperation} from '../../store/billing';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {restorePurchases} from '../../store/thunks/purchase';
import {LinkRow} from './LinkRow';
import {messages} from './messages';
import {RemoveAdsRow} from './RemoveAdsRow';
import {Spinner} from './Spinner';

export const AdsSection: FC = () => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const operation = useAppSelector(selectBillingOperation);
  return (
    <SettingsSection title={formatMessage(messages.adsTitle)}>
      <RemoveAdsRow />
      <SettingsRow
        glyph="reload"
        label={formatMessage(messages.restorePurchases)}
        disabled={operation !== null}
        onPress={() => dispatch(restorePurchases())}>
        {operation === 'restore' && (
          <Spinner label={formatMessage(messages.inProgress)} />
        )}
      </SettingsRow>
      <LinkRow
        glyph="safety"
        label={formatMessage(messages.adPrivacy)}
        modalName="AdPrivacy"
      />
    </SettingsSection>
  );
};
