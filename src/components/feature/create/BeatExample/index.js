import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Square from 'lucide-react-native/icons/square';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {View} from 'react-native';
import {useOptionLabel} from '../../../../api/catalog';
import useIsOnline from '../../../../hooks/useIsOnline';
import {colors, sizes} from '../../../../theme';
import cardStyles from '../../../common/Card/style';
import Spinner from '../../../common/Spinner';
import Text from '../../../common/Text';
import Touchable from '../../../common/Touchable';
import styles from './style';
import useBeatExample from './useBeatExample';

const STATES = {
  idle: {title: 'Play beat example', Icon: Play, fill: colors.textOnAccent},
  loading: {title: 'Loading beat example'},
  playing: {
    title: 'Stop beat example',
    Icon: Square,
    fill: colors.textOnAccent,
  },
  failed: {title: "Didn't play. Try again", Icon: RotateCw, color: 'error'},
  offline: {title: 'Go online to hear the beat', Icon: WifiOff},
};

export default function BeatExample({genre, era}) {
  const getLabel = useOptionLabel();
  const isOnline = useIsOnline();
  const beatName = `${getLabel('eras', era)} ${getLabel('genres', genre)}`;
  const {status, togglePlayback} = useBeatExample({
    genre,
    era,
    title: `${beatName} beat`,
  });
  const isPlaying = status === 'playing';
  const isAvailable = isOnline || isPlaying;
  const {
    title,
    Icon,
    fill = 'none',
    color,
  } = STATES[isAvailable ? status : 'offline'];

  return (
    <Touchable
      label={`${title}, ${beatName}`}
      isDisabled={!isAvailable}
      style={[cardStyles.card, styles.row, isPlaying && styles.playing]}
      onPress={togglePlayback}>
      <View style={styles.iconCircle}>
        {Icon ? (
          <Icon
            color={colors.textOnAccent}
            fill={fill}
            size={sizes.iconSmall}
          />
        ) : (
          <Spinner color="textOnAccent" />
        )}
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {beatName} · Free
        </Text>
      </View>
    </Touchable>
  );
}
