import {useRoute} from '@react-navigation/native';
import {useState} from 'react';
import DraftGate from '../../components/feature/create/DraftGate';
import useDraft from '../../hooks/useDraft';
import {buildSongRequest} from '../../utils/draft/request';
import LyricsEditor from './LyricsEditor';
import OwnLyricsPreview from './OwnLyricsPreview';
import TakePreview from './TakePreview';
import useLyricsTakes from './useLyricsTakes';

function GeneratedLyricsPreview({request, limits}) {
  const refusal = useRoute().params?.fieldErrors?.approvedLyrics;
  const takes = useLyricsTakes(request);
  // null while the user is reading.
  const [editor, setEditor] = useState(
    refusal ? {initialError: refusal} : null,
  );
  return editor ? (
    <LyricsEditor
      request={request}
      limits={limits}
      initialError={editor.initialError}
      onDone={() => setEditor(null)}
    />
  ) : (
    <TakePreview takes={takes} onEdit={() => setEditor({})} />
  );
}

function LyricsPreview({catalog}) {
  const [draft] = useDraft();
  const request = buildSongRequest(draft, catalog);
  return draft.lyricsMode === 'own' ? (
    <OwnLyricsPreview request={request} />
  ) : (
    <GeneratedLyricsPreview request={request} limits={catalog.limits} />
  );
}

export default function LyricsPreviewScreen() {
  return <DraftGate Content={LyricsPreview} />;
}
