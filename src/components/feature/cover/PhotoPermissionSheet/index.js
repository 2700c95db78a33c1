import {useServices} from '../../../../context/ServicesContext';
import Button from '../../../common/Button';
import Sheet from '../../../common/Sheet';
import SheetMessage from '../../../common/SheetMessage';

export default function PhotoPermissionSheet({isOpen, onClose, onMakeCover}) {
  const {photos} = useServices();

  function closeAndRun(action) {
    onClose();
    action();
  }

  return (
    <Sheet title="Photo access is off" isOpen={isOpen} onClose={onClose}>
      <SheetMessage>
        Keepsong needs your permission to put a photo on the cover, and uses
        only the one you pick. Allow it in Settings, or make a cover here
        instead.
      </SheetMessage>
      <Button title="Make a cover" onPress={() => closeAndRun(onMakeCover)} />
      <Button
        title="Open Settings"
        variant="secondary"
        onPress={() => closeAndRun(photos.openSettings)}
      />
    </Sheet>
  );
}
