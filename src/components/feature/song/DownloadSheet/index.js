import Download from 'lucide-react-native/icons/download';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Music from 'lucide-react-native/icons/music';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import useDownloads from '../../../../hooks/useDownloads';
import useHasLargeText from '../../../../hooks/useHasLargeText';
import useIsOnline from '../../../../hooks/useIsOnline';
import useShareFile from '../../../../hooks/useShareFile';
import {
  selectDownload,
  selectDownloadProgress,
} from '../../../../stores/slices/downloads';
import {colors, sizes} from '../../../../theme';
import {formatPercent} from '../../../../utils/formatProgress';
import IconButton from '../../../common/IconButton';
import Notice from '../../../common/Notice';
import ProgressRing from '../../../common/ProgressRing';
import Sheet from '../../../common/Sheet';
import SheetMessage from '../../../common/SheetMessage';
import Text from '../../../common/Text';
import {showToast} from '../../../common/Toaster';
import Touchable from '../../../common/Touchable';
import styles from './style';

const VARIANT_DETAILS = {
  song: {Icon: Music, title: 'Song', description: 'With its cover and lyrics'},
  instrumental: {
    Icon: MicVocal,
    title: 'Instrumental',
    description: 'No voice, for singing along',
  },
};

function RowContent({icon, title, subtitle, subtitleColor = 'textSecondary'}) {
  const hasLargeText = useHasLargeText();
  return (
    <>
      {icon}
      <View style={[styles.texts, hasLargeText && styles.wideTexts]}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color={subtitleColor}>
          {subtitle}
        </Text>
      </View>
    </>
  );
}

function AvailableRow({track, icon, title, description}) {
  const downloads = useDownloads();
  const isOnline = useIsOnline();
  const startDownload = () =>
    downloads
      .downloadTrack(track)
      .catch(() =>
        showToast("The download didn't finish. Try again.", 'error'),
      );
  return (
    <Touchable
      label={`Download ${track.variant}`}
      isDisabled={!isOnline}
      style={styles.row}
      onPress={startDownload}>
      <RowContent icon={icon} title={title} subtitle={description} />
      <View style={styles.trailingIcon}>
        <Download color={colors.text} size={sizes.icon} />
      </View>
    </Touchable>
  );
}

function RunningRow({track, title, fraction}) {
  const downloads = useDownloads();
  return (
    <View style={styles.row}>
      <RowContent
        icon={<ProgressRing fraction={fraction} size={sizes.icon} />}
        title={title}
        subtitle={`Downloading · ${formatPercent(fraction)}`}
      />
      <IconButton
        Icon={X}
        label={`Cancel ${track.variant} download`}
        size={sizes.icon}
        onPress={() => downloads.removeDownload(track)}
      />
    </View>
  );
}

function CompletedRow({song, track, icon, title}) {
  const downloads = useDownloads();
  const shareFile = useShareFile(song, track);
  return (
    <View style={styles.row}>
      <RowContent
        icon={icon}
        title={title}
        subtitle="On this phone"
        subtitleColor="success"
      />
      <IconButton
        Icon={Trash}
        label={`Remove ${track.variant} download`}
        size={sizes.icon}
        onPress={() => downloads.removeDownload(track)}
      />
      <IconButton
        Icon={Share}
        label={`Send or save ${track.variant} file`}
        size={sizes.icon}
        isBusy={shareFile.isPending}
        onPress={shareFile.mutate}
      />
    </View>
  );
}

function DownloadRow({song, track}) {
  const download = useSelector(state => selectDownload(state, track));
  const fraction = useSelector(state => selectDownloadProgress(state, track));
  const {Icon, ...texts} = VARIANT_DETAILS[track.variant];
  const icon = <Icon color={colors.accentLight} size={sizes.icon} />;
  const props = {song, track, icon, ...texts};
  if (fraction !== undefined) {
    return <RunningRow {...props} fraction={fraction} />;
  }
  return download ? <CompletedRow {...props} /> : <AvailableRow {...props} />;
}

export default function DownloadSheet({song, track, ...sheetProps}) {
  const isOnline = useIsOnline();
  return (
    <Sheet title="Download" {...sheetProps}>
      <SheetMessage>
        Downloads play without a connection and use no credits.
      </SheetMessage>
      {!isOnline && (
        <Notice tone="offline" message="You're offline. Connect to download." />
      )}
      <View>
        {Object.keys(VARIANT_DETAILS).map(variant => (
          <DownloadRow key={variant} song={song} track={{...track, variant}} />
        ))}
      </View>
    </Sheet>
  );
}
