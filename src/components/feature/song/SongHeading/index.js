import {useWindowDimensions, View} from 'react-native';
import {useOptionLabel} from '../../../../api/catalog';
import formatDedication from '../../../../utils/formatDedication';
import joinDetails from '../../../../utils/joinDetails';
import Text from '../../../common/Text';
import CachedCover from '../../player/CachedCover';
import styles from './style';

// Leaves the controls, and on most phones the lyrics, visible without scrolling.
const COVER_HEIGHT_FRACTION = 0.31;
const MAX_LARGE_TITLE_LENGTH = 32;

/** The song's cover, title and a line that describes it. */
export default function SongHeading({song}) {
  const getLabel = useOptionLabel();
  const {height} = useWindowDimensions();
  const era = song.era === 'modern' ? '' : getLabel('eras', song.era);
  const sound = `${era}\u00A0${getLabel('genres', song.genre)}`.trim();
  return (
    <>
      <CachedCover
        song={song}
        style={[styles.cover, {width: COVER_HEIGHT_FRACTION * height}]}
      />
      <View>
        <Text
          role="heading"
          variant={
            song.title.length > MAX_LARGE_TITLE_LENGTH
              ? 'cardTitle'
              : 'subheading'
          }>
          {song.title}
        </Text>
        <Text variant="bodySmall" style={styles.subtitle}>
          {joinDetails(
            formatDedication(song) ?? getLabel('occasions', song.occasion),
            sound,
          )}
        </Text>
      </View>
    </>
  );
}
