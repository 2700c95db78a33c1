import {useNavigation} from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {View} from 'react-native';
import {getErrorMessage} from '../../api/errors';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import useDraft from '../../hooks/useDraft';
import ROUTES from '../../navigator/routes';
import {approveLyrics} from '../../utils/draft/lyrics';
import styles from './LyricsPreview.style';

export default function TakeActions({error, isWriting, onWriteTake, onEdit}) {
  const navigation = useNavigation();
  const [draft, changeDraft] = useDraft();

  function acceptLyrics() {
    changeDraft({approvedLyrics: approveLyrics(draft, draft.approvedLyrics)});
    navigation.popTo(ROUTES.review);
  }

  return (
    <>
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <View style={styles.actions}>
        <Button
          variant="compact"
          Icon={RefreshCw}
          title="Another take"
          isBusy={isWriting}
          style={styles.action}
          onPress={onWriteTake}
        />
        <Button
          variant="compact"
          Icon={PencilLine}
          title="Edit lines"
          isDisabled={isWriting}
          style={styles.action}
          onPress={onEdit}
        />
      </View>
      <Button
        title="Use these lyrics"
        isDisabled={isWriting}
        onPress={acceptLyrics}
      />
    </>
  );
}
