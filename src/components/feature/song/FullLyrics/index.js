import {useIsFocused} from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useBackPress from '../../../../hooks/useBackPress';
import {maxFontScales} from '../../../../theme';
import {playerPalettes} from '../../../../theme/player';
import formatDedication from '../../../../utils/formatDedication';
import joinDetails from '../../../../utils/joinDetails';
import Gradient from '../../../common/Gradient';
import IconButton from '../../../common/IconButton';
import Text from '../../../common/Text';
import CachedCover from '../../player/CachedCover';
import PlayerControls from '../../player/PlayerControls';
import SingAlongButton from '../../player/SingAlongButton';
import TimedLyrics from '../../player/TimedLyrics';
import ShareButton from '../ShareButton';
import styles from './style';

const TEXT_PROPS = {numberOfLines: 1, maxFontSizeMultiplier: maxFontScales.bar};

/** The Song screen with the lyrics at full height. */
export default function FullLyrics({song, version, track, actions, onClose}) {
  const insets = useSafeAreaInsets();
  const palette = playerPalettes[song.occasion];
  useBackPress(useIsFocused(), onClose);

  return (
    <View style={[styles.screen, {backgroundColor: palette.ground}]}>
      <View style={{paddingTop: insets.top, backgroundColor: palette.glow}}>
        <View style={styles.header}>
          <CachedCover song={song} size="thumbnail" style={styles.cover} />
          <View style={styles.titles}>
            <Text role="heading" variant="bodyStrong" {...TEXT_PROPS}>
              {song.title}
            </Text>
            <Text variant="caption" style={styles.subtitle} {...TEXT_PROPS}>
              {joinDetails(formatDedication(song), `Version ${version.number}`)}
            </Text>
          </View>
          <IconButton
            Icon={ChevronDown}
            label="Hide lyrics"
            onPress={onClose}
          />
        </View>
      </View>
      <View style={styles.lyrics}>
        <Gradient
          colors={[palette.glow, palette.ground]}
          direction="vertical"
        />
        <TimedLyrics track={track} palette={palette} isExpanded />
      </View>
      <View style={[styles.controls, {marginBottom: insets.bottom}]}>
        <PlayerControls
          track={track}
          durationSec={version.durationSec}
          palette={palette}
          leading={<SingAlongButton track={track} color={palette.highlight} />}
          trailing={<ShareButton actions={actions} />}
        />
      </View>
    </View>
  );
}
