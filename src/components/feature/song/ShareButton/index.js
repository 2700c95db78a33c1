import Share from 'lucide-react-native/icons/share';
import IconButton from '../../../common/IconButton';

export default function ShareButton({actions}) {
  return (
    <IconButton
      Icon={Share}
      label="Share"
      onPress={() => actions.openSheet('share')}
    />
  );
}
