import DeleteSongSheet from '../DeleteSongSheet';
import DownloadSheet from '../DownloadSheet';
import NewVersionSheet from '../NewVersionSheet';
import ReportSheet from '../ReportSheet';
import RevokeLinksSheet from '../RevokeLinksSheet';
import ShareSheet from '../ShareSheet';
import SongMenuSheet from '../SongMenuSheet';

/** Every sheet of the Song screen. `actions` comes from useSongActions. */
export default function SongSheets({song, version, track, actions}) {
  const getProps = name => ({song, ...actions.getSheetProps(name)});
  return (
    <>
      <SongMenuSheet
        {...getProps('menu')}
        version={version}
        actions={actions}
      />
      <NewVersionSheet
        {...getProps('newVersion')}
        versionNumber={actions.newVersionNumber}
        onCreated={actions.showNewVersion}
      />
      <DownloadSheet {...getProps('download')} track={track} />
      <ShareSheet
        {...getProps('share')}
        track={track}
        onRevoke={() => actions.openSheet('revoke')}
      />
      <RevokeLinksSheet {...getProps('revoke')} />
      <ReportSheet {...getProps('report')} versionNumber={version.number} />
      <DeleteSongSheet {...getProps('delete')} />
      {actions.draftConfirmationSheet}
    </>
  );
}
