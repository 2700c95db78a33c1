import {View} from 'react-native';
import {getErrorMessage} from '../../../../api/errors';
import Notice from '../../../common/Notice';
import Spinner from '../../../common/Spinner';
import Text from '../../../common/Text';
import {usePhotoUploadQuery} from '../useCoverUpload';
import styles from './style';

/** Starts the upload if `cover` is a photo, and reports on it until it has succeeded. */
export default function PhotoUploadStatus({cover}) {
  const {error, isFetching, isSuccess, refetch} = usePhotoUploadQuery(cover);
  if (cover?.type !== 'photo' || isSuccess) {
    return null;
  }
  if (isFetching) {
    return (
      <View style={styles.row}>
        <Spinner />
        <Text variant="bodySmall" color="textSecondary">
          Uploading your photo…
        </Text>
      </View>
    );
  }
  if (error) {
    const retryAction = error.fields.file
      ? undefined
      : {title: 'Retry', onPress: refetch};
    return (
      <Notice
        tone="error"
        message={getErrorMessage(error)}
        action={retryAction}
      />
    );
  }
  return (
    <Notice
      tone="offline"
      message="Your photo will upload once you're connected."
    />
  );
}
