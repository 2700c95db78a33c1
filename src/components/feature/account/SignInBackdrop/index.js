import {gradients} from '../../../../theme';
import Backdrop from '../../../common/Backdrop';
import Gradient from '../../../common/Gradient';

const GLOW_OPACITY = 0.75;
const FADE_LOCATIONS = [0.25, 0.62];

/** The app's glow at full strength, fading to black behind the text and buttons. */
export default function SignInBackdrop() {
  return (
    <>
      <Backdrop opacity={GLOW_OPACITY} />
      <Gradient
        colors={gradients.fadeToBackground}
        direction="vertical"
        locations={FADE_LOCATIONS}
      />
    </>
  );
}
