import {View} from 'react-native';
import Skeleton from '../../../common/Skeleton';
import styles from './style';

/** The outline of the balance, the packs and the plans. Screen readers find one indicator. */
export default function CreditsSkeleton() {
  return (
    <View>
      <Skeleton heights={[96]} blockStyle={styles.record} />
      <View aria-hidden style={styles.sections}>
        <Skeleton heights={[96]} />
        <Skeleton heights={[20]} blockStyle={styles.title} />
        <Skeleton
          heights={[68, 68, 68]}
          style={styles.packs}
          blockStyle={styles.pack}
        />
        <Skeleton heights={[20]} blockStyle={styles.title} />
        <Skeleton heights={[64, 64, 64]} />
      </View>
    </View>
  );
}
