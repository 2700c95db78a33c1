import Maximize from 'lucide-react-native/icons/maximize-2';
import {View} from 'react-native';
import {maxFontScales, sizes} from '../../../../theme';
import IconButton from '../../../common/IconButton';
import Text from '../../../common/Text';
import SingAlongButton from '../../player/SingAlongButton';
import TimedLyrics from '../../player/TimedLyrics';
import styles from './style';

export default function LyricsCard({track, palette, onExpand}) {
  return (
    <View style={[styles.card, {backgroundColor: palette.ground}]}>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="bodyStrong"
          maxFontSizeMultiplier={maxFontScales.bar}
          style={styles.title}>
          Lyrics
        </Text>
        <SingAlongButton track={track} color={palette.highlight} hasTitle />
        <IconButton
          Icon={Maximize}
          label="Show all lyrics"
          size={sizes.icon}
          onPress={onExpand}
        />
      </View>
      <View style={styles.lyrics}>
        <TimedLyrics track={track} palette={palette} />
      </View>
    </View>
  );
}
