import {format} from 'date-fns/format';
import FileMusic from 'lucide-react-native/icons/file-music';
import Link from 'lucide-react-native/icons/link-2';
import LinkOff from 'lucide-react-native/icons/link-2-off';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {getErrorMessage} from '../../../../api/errors';
import {
  useCreateShareLinkMutation,
  useShareStatusQuery,
} from '../../../../api/sharing';
import {useServices} from '../../../../context/ServicesContext';
import useIsOnline from '../../../../hooks/useIsOnline';
import useShareFile from '../../../../hooks/useShareFile';
import {selectDownload} from '../../../../stores/slices/downloads';
import ListRow from '../../../common/ListRow';
import Notice from '../../../common/Notice';
import Sheet from '../../../common/Sheet';
import {showToast} from '../../../common/Toaster';

function getShareMessage({occasion, recipientName, title}) {
  if (!recipientName) {
    return `I made a song: “${title}”`;
  }
  return occasion === 'memorial'
    ? `A song in memory of ${recipientName}: “${title}”`
    : `I made a song for ${recipientName}: “${title}”`;
}

function LinkRow({song, track, isDisabled}) {
  const {share} = useServices();
  const createLink = useCreateShareLinkMutation(song.id);

  async function sendLink() {
    try {
      const {url} = await createLink.mutateAsync(track.versionNumber);
      const message = getShareMessage(song);
      await share.shareLink({title: song.title, message, url});
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
  }

  return (
    <ListRow
      Icon={Link}
      title="Send a private link"
      subtitle="A gift page that works for 30 days. They don't need the app."
      isBusy={createLink.isPending}
      isDisabled={isDisabled}
      onPress={sendLink}
    />
  );
}

function FileRow({song, track, isOnline}) {
  const download = useSelector(state => selectDownload(state, track));
  const shareFile = useShareFile(song, track);
  return (
    <ListRow
      Icon={FileMusic}
      title="Send the audio file"
      subtitle="An m4a file that is theirs to keep."
      isBusy={shareFile.isPending}
      isDisabled={!isOnline && !download}
      onPress={shareFile.mutate}
    />
  );
}

function RevokeRow({statusQuery, onPress}) {
  const {data: status, isError} = statusQuery;
  // If the status is unknown, links may exist, and the owner must still be able to revoke them.
  if (!status?.expiresAt && !isError) {
    return null;
  }
  return (
    <ListRow
      Icon={LinkOff}
      title="Turn off sent links"
      subtitle={
        status?.expiresAt &&
        `The latest works until ${format(status.expiresAt, 'd MMMM')}.`
      }
      isDestructive
      onPress={onPress}
    />
  );
}

export default function ShareSheet({song, track, onRevoke, ...sheetProps}) {
  const isOnline = useIsOnline();
  // Loaded before the sheet opens, so that no row appears under the user's finger.
  const statusQuery = useShareStatusQuery(song.id);
  const subject =
    song.versions.length > 1 ? `version ${track.versionNumber}` : 'this song';
  return (
    <Sheet title={`Share ${subject}`} {...sheetProps}>
      {!isOnline && (
        <Notice
          tone="offline"
          message="You're offline. Only a downloaded file can be sent."
        />
      )}
      <View>
        <LinkRow song={song} track={track} isDisabled={!isOnline} />
        <FileRow song={song} track={track} isOnline={isOnline} />
        <RevokeRow statusQuery={statusQuery} onPress={onRevoke} />
      </View>
    </Sheet>
  );
}
