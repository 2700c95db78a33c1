import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import ROUTES from '../navigator/routes';
import useStartDraftFromSong from './useStartDraftFromSong';

/** The Song screen's commands, and the state of the sheets that SongSheets renders for them. */
export default function useSongActions(song) {
  const navigation = useNavigation();
  const {startDraftFromSong, confirmationSheet} = useStartDraftFromSong();
  const [openSheetName, setOpenSheetName] = useState(null);
  const [newVersionNumber, setNewVersionNumber] = useState(null);

  // A sheet reports its dismissal late, when the next one may already be open.
  function closeSheet(name) {
    setOpenSheetName(current => (current === name ? null : current));
  }

  function selectVersion(versionNumber) {
    navigation.setParams({versionNumber});
  }

  return {
    hasOpenSheet: openSheetName !== null,
    newVersionNumber,
    draftConfirmationSheet: confirmationSheet,
    openSheet: setOpenSheetName,
    getSheetProps: name => ({
      isOpen: openSheetName === name,
      onClose: () => closeSheet(name),
    }),
    selectVersion,
    confirmNewVersion() {
      setNewVersionNumber(song.versions.length + 1);
      setOpenSheetName('newVersion');
    },
    showNewVersion() {
      closeSheet('newVersion');
      selectVersion(newVersionNumber);
    },
    editSong() {
      setOpenSheetName(null);
      navigation.navigate(ROUTES.editSong, {songId: song.id});
    },
    editAsNewSong() {
      setOpenSheetName(null);
      startDraftFromSong(song);
    },
  };
}
