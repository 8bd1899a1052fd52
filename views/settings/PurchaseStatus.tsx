import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {ThemedText} from '../../components/ThemedText';
import type {ColorTokens} from '../../helpers/colors';
import {RADII} from '../../helpers/layout';
import {useThemedStyles} from '../../helpers/theme';
import {selectBillingOperation, selectPrice} from '../../store/billing';
import {useAppSelector} from '../../store/hooks';
import {selectPurchase} from '../../store/purchase';
import {messages} from './messages';
import {Spinner} from './Spinner';

/** The state of a product that is not owned. */
export const PurchaseStatus: FC = () => {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles(createStyles);
  const operation = useAppSelector(selectBillingOperation);
  const price = useAppSelector(selectPrice);
  const isPending = useAppSelector(selectPurchase)?.state === 'pending';

  if (operation === 'purchase') {
    return <Spinner label={formatMessage(messages.inProgress)} />;
  }
  if (isPending || price.status === 'unavailable') {
    return (
      <ThemedText variant="caption" color="textSecondary">
        {formatMessage(isPending ? messages.pending : messages.unavailable)}
      </ThemedText>
    );
  }
  if (price.status === 'available') {
    return (
      <View style={styles.price}>
        <ThemedText variant="smallButton" color="onAccent">
          {price.priceString}
        </ThemedText>
      </View>
    );
  }
  return <Spinner label={formatMessage(messages.loadingPrice)} />;
};

const createStyles = (colors: ColorTokens) =>
  StyleSheet.create({
    price: {
      paddingVertical: 6,
      paddingHorizontal: 14,
      borderRadius: RADII.capsule,
      backgroundColor: colors.accent,
    },
  });
