import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import ConfirmSheet from '../../components/common/ConfirmSheet';

/** Returns a sheet, for the caller to render, that asks before leaving while `hasChanges` is true. */
export default function useDiscardConfirmation(hasChanges) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({data}) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      isDestructive
      title="Discard your changes?"
      message="The song will keep its current title and cover."
      confirmTitle="Discard changes"
      cancelTitle="Keep editing"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
