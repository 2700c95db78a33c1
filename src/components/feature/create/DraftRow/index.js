import {useNavigation} from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import useDraftDescription from '../../../../hooks/useDraftDescription';
import ROUTES from '../../../../navigator/routes';
import ListRow from '../../../common/ListRow';

export default function DraftRow() {
  const navigation = useNavigation();
  const description = useDraftDescription();
  return (
    description && (
      <ListRow
        isCard
        Icon={PencilLine}
        title="Continue your draft"
        subtitle={description}
        onPress={() => navigation.navigate(ROUTES.story)}
      />
    )
  );
}
