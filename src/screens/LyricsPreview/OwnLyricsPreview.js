import {useNavigation} from '@react-navigation/native';
import {useOwnLyricsQuery} from '../../api/previews';
import Button from '../../components/common/Button';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import LyricsText from '../../components/feature/create/LyricsText';
import ROUTES from '../../navigator/routes';
import styles from './LyricsPreview.style';
import PreviewFallback from './PreviewFallback';

export default function OwnLyricsPreview({request}) {
  const navigation = useNavigation();
  const {data, error, refetch} = useOwnLyricsQuery(request);
  const editLink = (
    <Button
      variant="link"
      title="Edit"
      style={styles.headerLink}
      onPress={() => navigation.replace(ROUTES.story, {isRevision: true})}
    />
  );
  return (
    <Screen
      header={<Header title="Lyrics" trailing={editLink} />}
      footer={
        data && (
          <Button
            title="Use these lyrics"
            onPress={() => navigation.popTo(ROUTES.review)}
          />
        )
      }>
      {data ? (
        <>
          <Text variant="bodySmall" color="textSecondary">
            Your words, in the order they will be sung.
          </Text>
          <LyricsText lyrics={data.lyrics} />
        </>
      ) : (
        <PreviewFallback error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
