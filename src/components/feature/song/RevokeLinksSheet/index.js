import {useRevokeShareLinksMutation} from '../../../../api/sharing';
import {showToast} from '../../../common/Toaster';
import MutationSheet from '../MutationSheet';

export default function RevokeLinksSheet({song, ...sheetProps}) {
  const revokeLinks = useRevokeShareLinksMutation(song.id);

  function handleSuccess() {
    sheetProps.onClose();
    showToast('The links are turned off.');
  }

  return (
    <MutationSheet
      mutation={revokeLinks}
      title="Turn off sent links?"
      message="Every link to this song stops working at once. Files that people already downloaded stay with them, and you can send a new link at any time."
      confirmTitle="Turn off links"
      isDestructive
      onConfirm={() =>
        revokeLinks.mutate(undefined, {onSuccess: handleSuccess})
      }
      {...sheetProps}
    />
  );
}
