import Pencil from 'lucide-react-native/icons/pencil';
import {View} from 'react-native';
import {colors} from '../../../../theme';
import Touchable from '../../../common/Touchable';
import CoverPreview from '../CoverPreview';
import styles from './style';

/** A small CoverPreview that opens the cover for editing. */
export default function CoverButton({onPress, ...previewProps}) {
  return (
    <Touchable label="Edit cover" onPress={onPress}>
      <CoverPreview {...previewProps} style={styles.preview} />
      <View style={styles.badge}>
        <Pencil color={colors.accentPale} size={12} />
      </View>
    </Touchable>
  );
}
