import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import QueryFallback from '../../components/common/QueryFallback';
import Skeleton from '../../components/common/Skeleton';
import StateMessage from '../../components/common/StateMessage';
import Text from '../../components/common/Text';
import useIsOnline from '../../hooks/useIsOnline';
import ROUTES from '../../navigator/routes';
import {locateRefusal} from '../../utils/draft/refusals';
import styles from './LyricsPreview.style';

const SKELETON_HEIGHTS = Array(10).fill(24);

/** The loading, offline, refused or failed state of a preview that has no lyrics to show. */
export default function PreviewFallback({error, onRetry}) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const refusal = locateRefusal(error);

  function openRefusedField() {
    if (refusal.route === ROUTES.story) {
      navigation.replace(ROUTES.story, {
        isRevision: true,
        fieldErrors: error.fields,
      });
    } else {
      navigation.popTo(ROUTES.review);
    }
  }

  if (refusal) {
    return (
      <StateMessage
        Icon={CircleAlert}
        title="Something needs a change"
        message={refusal.message}
        action={{title: 'Show me', onPress: openRefusedField}}
      />
    );
  }
  return (
    <QueryFallback
      query={{
        isPaused: !isOnline,
        isError: Boolean(error),
        error,
        refetch: onRetry,
      }}>
      <Text variant="bodySmall" color="textSecondary">
        Getting your lyrics ready…
      </Text>
      <Skeleton heights={SKELETON_HEIGHTS} style={styles.skeleton} />
    </QueryFallback>
  );
}
