import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import {useSelector} from 'react-redux';
import {
  selectDownload,
  selectDownloadProgress,
} from '../../../../stores/slices/downloads';
import {formatPercent} from '../../../../utils/formatProgress';
import IconButton from '../../../common/IconButton';
import iconButtonStyles from '../../../common/IconButton/style';
import ProgressRing from '../../../common/ProgressRing';
import Touchable from '../../../common/Touchable';

/** Shows whether `track` is downloaded or downloading. */
export default function DownloadButton({track, onPress}) {
  const download = useSelector(state => selectDownload(state, track));
  const fraction = useSelector(state => selectDownloadProgress(state, track));
  if (fraction !== undefined) {
    return (
      <Touchable
        label={`Downloading, ${formatPercent(fraction)}`}
        style={iconButtonStyles.button}
        onPress={onPress}>
        <ProgressRing fraction={fraction} />
      </Touchable>
    );
  }
  return download ? (
    <IconButton
      Icon={CircleCheck}
      label="Downloaded"
      color="success"
      onPress={onPress}
    />
  ) : (
    <IconButton Icon={Download} label="Download" onPress={onPress} />
  );
}
