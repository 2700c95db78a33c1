import ImageIcon from 'lucide-react-native/icons/image';
import Palette from 'lucide-react-native/icons/palette';
import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useServices} from '../../../../context/ServicesContext';
import {spacing} from '../../../../theme';
import {occasionThemes} from '../../../../theme/occasions';
import {showToast} from '../../../common/Toaster';
import CoverMaker from '../CoverMaker';
import CoverPreview from '../CoverPreview';
import CoverSourceTile from '../CoverSourceTile';
import PhotoPermissionSheet from '../PhotoPermissionSheet';
import {coverTemplates} from '../templates';
import styles from './style';

const MIN_PREVIEW_SIZE = 160;
// The window height that the bars and controls take, without and with the maker.
const CONTROLS_HEIGHT = 450;
const MAKER_CONTROLS_HEIGHT = 590;

function usePreviewSize(hasMaker) {
  const {width, height} = useWindowDimensions();
  const freeHeight =
    height - (hasMaker ? MAKER_CONTROLS_HEIGHT : CONTROLS_HEIGHT);
  return Math.min(
    width - 2 * spacing.gutter,
    Math.max(MIN_PREVIEW_SIZE, freeHeight),
  );
}

function createDesign(occasionId) {
  return {
    type: 'design',
    templateId: Object.keys(coverTemplates)[0],
    paletteId: occasionId,
  };
}

/** Previews and changes `cover`. `onPickPhoto(uri)` receives a temporary file, and may be async. */
export default function CoverEditor({
  cover,
  occasionId,
  title,
  onChange,
  onPickPhoto,
}) {
  const {photos} = useServices();
  const isDesign = cover?.type === 'design';
  const previewSize = usePreviewSize(isDesign);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const [lastDesign, setLastDesign] = useState(() => createDesign(occasionId));
  if (isDesign && cover !== lastDesign) {
    setLastDesign(cover);
  }
  const openMaker = () => onChange(lastDesign);

  async function pickPhoto() {
    try {
      const {status, uri} = await photos.pickPhoto();
      setIsPermissionDenied(status === 'denied');
      if (status === 'picked') {
        await onPickPhoto(uri);
      }
    } catch {
      showToast("We couldn't open that photo. Try another one.", 'error');
    }
  }

  return (
    <>
      <CoverPreview
        cover={cover}
        occasionId={occasionId}
        title={title}
        style={[styles.preview, {width: previewSize}]}
      />
      <View role="radiogroup" aria-label="Cover" style={styles.sources}>
        <CoverSourceTile
          Icon={occasionThemes[occasionId].Icon}
          title="Classic"
          isSelected={!cover}
          onPress={() => onChange(null)}
        />
        <CoverSourceTile
          Icon={ImageIcon}
          title="Photo"
          isSelected={cover?.type === 'photo'}
          onPress={pickPhoto}
        />
        <CoverSourceTile
          Icon={Palette}
          title="Make a cover"
          isSelected={isDesign}
          onPress={openMaker}
        />
      </View>
      {isDesign && (
        <CoverMaker
          design={cover}
          occasionId={occasionId}
          title={title}
          onChange={onChange}
        />
      )}
      <PhotoPermissionSheet
        isOpen={isPermissionDenied}
        onClose={() => setIsPermissionDenied(false)}
        onMakeCover={openMaker}
      />
    </>
  );
}
