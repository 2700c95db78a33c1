import MicVocal from 'lucide-react-native/icons/mic-vocal';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import usePlayer from '../../../../hooks/usePlayer';
import {selectIsCurrentVersion} from '../../../../stores/slices/player';
import {colors, maxFontScales, sizes} from '../../../../theme';
import Text from '../../../common/Text';
import Touchable from '../../../common/Touchable';
import styles from './style';

/** Switches between the song and its instrumental without losing the position. */
export default function SingAlongButton({track, color, hasTitle}) {
  const player = usePlayer();
  const isOn = useSelector(
    state =>
      selectIsCurrentVersion(state, track) &&
      state.player.track.variant === 'instrumental',
  );
  const contentColor = isOn ? 'textOnAccent' : 'text';
  const variant = isOn ? 'song' : 'instrumental';
  return (
    <Touchable
      role="switch"
      label="Sing along"
      aria-checked={isOn}
      style={styles.touchTarget}
      onPress={() => player.switchVariant({...track, variant})}>
      <View
        style={[
          hasTitle ? styles.pill : styles.circle,
          isOn && {backgroundColor: color},
        ]}>
        <MicVocal
          color={colors[contentColor]}
          size={hasTitle ? sizes.iconSmall : sizes.iconLarge}
        />
        {hasTitle && (
          <Text
            variant="caption"
            color={contentColor}
            maxFontSizeMultiplier={maxFontScales.bar}>
            Sing along
          </Text>
        )}
      </View>
    </Touchable>
  );
}
