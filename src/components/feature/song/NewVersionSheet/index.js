import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useBalance} from '../../../../api/credits';
import {useCreateVersionMutation} from '../../../../api/songs';
import ROUTES from '../../../../navigator/routes';
import formatCreditLine from '../../../../utils/formatCreditLine';
import {findVersion} from '../../../../utils/songVersions';
import SegmentedControl from '../../../common/SegmentedControl';
import Text from '../../../common/Text';
import MutationSheet from '../MutationSheet';

const LYRICS_OPTIONS = [
  {id: false, label: 'Keep my words'},
  {id: true, label: 'Write new words'},
];

function getMessage(song, rewriteLyrics) {
  const keepsWords =
    song.lyricsMode === 'own' || (song.approvedLyrics && !rewriteLyrics);
  const change = keepsWords
    ? 'The same words and style, with a new melody.'
    : 'The same story and style, with new words and a new melody.';
  return song.status === 'failed'
    ? change
    : `${change} Your other versions stay.`;
}

/**
 * Confirms spending a credit on version `versionNumber`, which must not change while the sheet is
 * open. `onCreated` runs once the song has that version, even if the request's reply was lost.
 */
export default function NewVersionSheet({
  song,
  versionNumber,
  onCreated,
  ...sheetProps
}) {
  const navigation = useNavigation();
  const balance = useBalance();
  const createVersion = useCreateVersionMutation(song.id);
  const [rewriteLyrics, setRewriteLyrics] = useState(false);
  const isCreated = Boolean(findVersion(song, versionNumber));

  const handleCreated = useEffectEvent(onCreated);
  useEffect(() => {
    if (isCreated) {
      handleCreated();
    }
  }, [isCreated]);

  function openCredits() {
    sheetProps.onClose();
    navigation.navigate(ROUTES.getCredits);
  }

  if (balance === 0 && !isCreated) {
    return (
      <MutationSheet
        mutation={createVersion}
        errorMessage={null}
        title="You're out of credits"
        message="A new version uses 1 credit."
        confirmTitle="Get credits"
        onConfirm={openCredits}
        {...sheetProps}
      />
    );
  }
  return (
    <MutationSheet
      mutation={createVersion}
      title={`Make version ${versionNumber}?`}
      message={getMessage(song, rewriteLyrics)}
      confirmTitle="Use 1 credit"
      onConfirm={() => createVersion.mutate({versionNumber, rewriteLyrics})}
      {...sheetProps}>
      {song.approvedLyrics ? (
        <SegmentedControl
          label="Lyrics"
          options={LYRICS_OPTIONS}
          value={rewriteLyrics}
          onChange={setRewriteLyrics}
        />
      ) : null}
      <Text variant="bodySmall" color="accentPale" align="center">
        {formatCreditLine(balance)}
      </Text>
    </MutationSheet>
  );
}
