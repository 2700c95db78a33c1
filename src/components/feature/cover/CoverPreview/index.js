import {View} from 'react-native';
import {useServices} from '../../../../context/ServicesContext';
import CoverArtwork from '../CoverArtwork';
import getPhotoUri from '../getPhotoUri';
import SongCover from '../SongCover';
import coverStyles from '../SongCover/style';

/** A cover choice as the song will show it. */
export default function CoverPreview({cover, occasionId, title, style}) {
  const {files} = useServices();
  if (cover?.type === 'design') {
    return (
      <View style={[coverStyles.cover, style]}>
        <CoverArtwork
          occasionId={occasionId}
          templateId={cover.templateId}
          paletteId={cover.paletteId}
          title={title}
        />
      </View>
    );
  }
  return (
    <SongCover
      song={{
        occasion: occasionId,
        title,
        coverId: cover?.coverId,
        coverUrl: cover?.coverUrl,
      }}
      localUri={cover?.type === 'photo' ? getPhotoUri(cover, files) : undefined}
      style={style}
    />
  );
}
