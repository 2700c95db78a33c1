import {Linking, View} from 'react-native';
import {useServices} from '../../../context/ServicesContext';
import Button from '../Button';
import {showToast} from '../Toaster';
import styles from './style';

export default function LegalLinks() {
  const {config} = useServices();
  const openPage = path =>
    Linking.openURL(config.apiUrl + path).catch(() =>
      showToast("We couldn't open your browser.", 'error'),
    );
  return (
    <View style={styles.row}>
      <Button
        role="link"
        variant="link"
        title="Terms"
        onPress={() => openPage('/terms')}
      />
      <Button
        role="link"
        variant="link"
        title="Privacy"
        onPress={() => openPage('/privacy')}
      />
    </View>
  );
}
