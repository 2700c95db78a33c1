import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import Card from '../../../common/Card';
import ListRow from '../../../common/ListRow';
import DeleteAccountSheet from '../DeleteAccountSheet';
import SignOutSheet from '../SignOutSheet';
import styles from './style';

export default function SessionActions() {
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);
  return (
    <Card style={styles.card}>
      <ListRow
        Icon={LogOut}
        title="Sign out"
        onPress={() => setOpenSheetName('signOut')}
      />
      <ListRow
        Icon={Trash}
        title="Delete account"
        isDestructive
        style={styles.lastRow}
        onPress={() => setOpenSheetName('deleteAccount')}
      />
      <SignOutSheet isOpen={openSheetName === 'signOut'} onClose={closeSheet} />
      <DeleteAccountSheet
        isOpen={openSheetName === 'deleteAccount'}
        onClose={closeSheet}
      />
    </Card>
  );
}
