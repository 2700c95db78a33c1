import {View} from 'react-native';
import {useServices} from '../../../../context/ServicesContext';
import useAnnouncement from '../../../../hooks/useAnnouncement';
import Spinner from '../../../common/Spinner';
import Text from '../../../common/Text';
import styles from './style';

const BUSY_MESSAGE = 'Signing you in…';

/** Each provider's own button. While `isBusy`, a spinner takes their place at the same height. */
export default function ProviderButtons({isBusy, onSelect}) {
  const {providers} = useServices().signIn;
  useAnnouncement(isBusy && BUSY_MESSAGE);

  return (
    <View>
      <View
        aria-hidden={isBusy}
        style={[styles.buttons, isBusy && styles.hidden]}>
        {providers.map(provider => (
          <provider.Button
            key={provider.id}
            onPress={() => onSelect(provider)}
          />
        ))}
      </View>
      {isBusy && (
        <View style={styles.progress}>
          <Spinner size="large" label="Signing in" />
          <Text color="textSecondary">{BUSY_MESSAGE}</Text>
        </View>
      )}
    </View>
  );
}
