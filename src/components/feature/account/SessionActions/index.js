import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import ListRow from '../../../common/ListRow';
import RowGroup from '../../../common/RowGroup';
import DeleteAccountSheet from '../DeleteAccountSheet';
import SignOutSheet from '../SignOutSheet';

export default function SessionActions() {
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);
  return (
    <>
      <RowGroup>
        <ListRow
          Icon={LogOut}
          title="Sign out"
          onPress={() => setOpenSheetName('signOut')}
        />
        <ListRow
          Icon={Trash}
          title="Delete account"
          isDestructive

          onPress={() => setOpenSheetName('deleteAccount')}
        />
      </RowGroup>
      <SignOutSheet isOpen={openSheetName === 'signOut'} onClose={closeSheet} />
      <DeleteAccountSheet
        isOpen={openSheetName === 'deleteAccount'}
        onClose={closeSheet}
      />
    </>
  );
}
