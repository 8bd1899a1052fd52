import {useEffect, type FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {SettingsRow} from '../../components/lists/SettingsRow';
import {ThemedText} from '../../components/ThemedText';
import {useIsViewVisible} from '../../helpers/visibility';
import {selectBillingOperation, selectPrice} from '../../store/billing';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/settings';
import {loadPrice, purchaseRemoveAds} from '../../store/thunks/purchase';
import {messages} from './messages';
import {PurchaseStatus} from './PurchaseStatus';

export const RemoveAdsRow: FC = () => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const isVisible = useIsViewVisible();
  const adsRemoved = useAppSelector(state => selectSettings(state).adsRemoved);
  const operation = useAppSelector(selectBillingOperation);
  const price = useAppSelector(selectPrice);
  const label = formatMessage(messages.removeAds);

  useEffect(() => {
    if (isVisible && !adsRemoved) {
      dispatch(loadPrice());
    }
  }, [isVisible, adsRemoved, dispatch]);

  if (adsRemoved) {
    return (
      <SettingsRow glyph="stop" label={label}>
        <View style={styles.purchased}>
          <Icon glyph="check" size={18} color="accent" />
          <ThemedText variant="notice" color="accent">
            {formatMessage(messages.purchased)}
          </ThemedText>
        </View>
      </SettingsRow>
    );
  }
  return (
    <SettingsRow
      glyph="stop"
      label={label}
      disabled={operation !== null}
      onPress={() =>
        dispatch(
          price.status === 'unavailable' ? loadPrice() : purchaseRemoveAds(),
        )
      }>
      <PurchaseStatus />
    </SettingsRow>
  );
};

const styles = StyleSheet.create({
  purchased: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
