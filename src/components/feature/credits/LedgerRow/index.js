import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Coins from 'lucide-react-native/icons/coins';
import Music from 'lucide-react-native/icons/music';
import Receipt from 'lucide-react-native/icons/receipt-text';
import Scissors from 'lucide-react-native/icons/scissors';
import Undo from 'lucide-react-native/icons/undo-2';
import {memo} from 'react';
import {View} from 'react-native';
import {colors, sizes} from '../../../../theme';
import formatDay from '../../../../utils/formatDay';
import joinDetails from '../../../../utils/joinDetails';
import Text from '../../../common/Text';
import styles from './style';

const REASONS = {
  plan_grant: {Icon: CalendarCheck, title: 'Monthly credits'},
  pack_purchase: {Icon: Coins, title: 'Pack purchase'},
  generation: {Icon: Music, title: 'Song created'},
  refund_failed: {Icon: Undo, title: "Refund: song didn't finish"},
  rollover_trim: {Icon: Scissors, title: 'Over the rollover limit'},
  plan_expiry: {Icon: CalendarX, title: 'Plan ended'},
  store_refund: {Icon: Receipt, title: 'Purchase refunded'},
};
const FORFEITURE_REASONS = ['rollover_trim', 'plan_expiry'];
const REVERSED_FORFEITURE = {Icon: Undo, title: 'Plan credits restored'};
// A newer server can send a reason that this release does not know.
const UNKNOWN_REASON = {Icon: Coins, title: 'Balance adjusted'};

function describeReason({reason, delta}) {
  if (delta > 0 && FORFEITURE_REASONS.includes(reason)) {
    return REVERSED_FORFEITURE;
  }
  return REASONS[reason] ?? UNKNOWN_REASON;
}

function LedgerRow({entry}) {
  const {Icon, title} = describeReason(entry);
  const isIncrease = entry.delta > 0;
  const amount = `${isIncrease ? '+' : '−'}${Math.abs(entry.delta)}`;
  const bucketName = entry.bucket === 'plan' ? 'Plan' : 'Pack';
  const details = [
    formatDay(entry.createdAt),
    bucketName,
    entry.songTitle,
  ].filter(Boolean);

  return (
    <View
      accessible
      role="group"
      aria-label={[title, amount, ...details].join(', ')}
      style={styles.row}>
      <View style={styles.iconCircle}>
        <Icon color={colors.accentLight} size={sizes.icon} />
      </View>
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {joinDetails(...details)}
        </Text>
      </View>
      <Text variant="bodyStrong" color={isIncrease ? 'success' : 'text'}>
        {amount}
      </Text>
    </View>
  );
}

export default memo(LedgerRow);
