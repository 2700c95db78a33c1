import {View} from 'react-native';
import PackCard from '../PackCard';
import PlanCard from '../PlanCard';
import SectionTitle from '../SectionTitle';
import styles from './style';

export default function OfferList({
  offers,
  subscription,
  selectedId,
  onSelect,
}) {
  const getSelectionProps = ({id}) => ({
    isSelected: id === selectedId,
    onPress: () => onSelect(id),
  });

  return (
    <View role="radiogroup" aria-label="Plans and packs" style={styles.list}>
      <View style={styles.section}>
        <SectionTitle title="Monthly plans" note="Cancel anytime" />
        {offers.plans.map(plan => (
          <PlanCard
            key={plan.id}
            plan={plan}
            subscription={subscription}
            {...getSelectionProps(plan)}
          />
        ))}
      </View>
      <View style={styles.section}>
        <SectionTitle title="One-time packs" note="Never expire" />
        <View style={styles.packs}>
          {offers.packs.map(pack => (
            <PackCard key={pack.id} pack={pack} {...getSelectionProps(pack)} />
          ))}
        </View>
      </View>
    </View>
  );
}
