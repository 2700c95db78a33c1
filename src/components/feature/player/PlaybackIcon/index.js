import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {colors} from '../../../../theme';
import Spinner from '../../../common/Spinner';

/** The content of a play button on an accent background. `status` is the player's. */
export default function PlaybackIcon({status, size}) {
  if (status === 'loading') {
    return <Spinner color="textOnAccent" />;
  }
  const Icon = status === 'playing' ? Pause : Play;
  return (
    <Icon color={colors.textOnAccent} fill={colors.textOnAccent} size={size} />
  );
}
