import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import User from 'lucide-react-native/icons/user';
import {View} from 'react-native';
import {colors, gradients, sizes} from '../../../../theme';
import PROVIDER_NAMES from '../../../../utils/providerNames';
import Card from '../../../common/Card';
import Gradient from '../../../common/Gradient';
import Text from '../../../common/Text';
import styles from './style';

export default function ProfileCard({profile}) {
  const {email, provider, createdAt} = profile;
  return (
    <Card accessible style={styles.card}>
      <View style={styles.identity}>
        <View style={styles.avatar}>
          <Gradient colors={gradients.accent} />
          <User color={colors.textOnAccent} size={sizes.iconLarge} />
        </View>
        <View style={styles.texts}>
          <Text variant="bodyStrong">
            Signed in with {PROVIDER_NAMES[provider]}
          </Text>
          <Text variant="caption" color="textSecondary">
            Joined {format(parseISO(createdAt), 'MMMM yyyy')}
          </Text>
        </View>
      </View>
      <View style={styles.email}>
        <Text variant="caption" color="textSecondary">
          Email
        </Text>
        <Text>{email ?? 'Not shared'}</Text>
      </View>
    </Card>
  );
}
