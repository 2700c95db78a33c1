import {View} from 'react-native';
import useHasLargeText from '../../../../hooks/useHasLargeText';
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
  const hasLargeText = useHasLargeText();
  const getSelectionProps = ({id}) => ({
    isSelected: id === selectedId,
    onPress: () => onSelect(id),
  });

  return (
    <View role="radiogroup" aria-label="Packs and plans" style={styles.list}>
      <View style={styles.section}>
        <SectionTitle title="One-time packs" note="Never expire" />
        <View style={hasLargeText ? styles.packColumn : styles.packRow}>
          {offers.packs.map(pack => (
            <PackCard
              key={pack.id}
              pack={pack}
              style={!hasLargeText && styles.packInRow}
              {...getSelectionProps(pack)}
            />
          ))}
        </View>
      </View>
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
    </View>
  );
}
