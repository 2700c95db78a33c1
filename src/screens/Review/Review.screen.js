import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {Keyboard, View} from 'react-native';
import Screen from '../../components/common/Screen';
import CoverButton from '../../components/feature/cover/CoverButton';
import CreateAction from '../../components/feature/create/CreateAction';
import DraftGate from '../../components/feature/create/DraftGate';
import DraftTitleField from '../../components/feature/create/DraftTitleField';
import LyricsSummary from '../../components/feature/create/LyricsSummary';
import PronunciationCard from '../../components/feature/create/PronunciationCard';
import SoundSummary from '../../components/feature/create/SoundSummary';
import StepHeader from '../../components/feature/create/StepHeader';
import StorySummary from '../../components/feature/create/StorySummary';
import useDraft from '../../hooks/useDraft';
import useFocusedFieldScroll from '../../hooks/useFocusedFieldScroll';
import useHasLargeText from '../../hooks/useHasLargeText';
import ROUTES from '../../navigator/routes';
import {
  getRefusalMessage,
  listHintRefusals,
  locateRefusal,
} from '../../utils/draft/refusals';
import {buildSongRequest} from '../../utils/draft/request';
import styles from './Review.style';
import useCreationNavigation from './useCreationNavigation';
import useDraftCheck from './useDraftCheck';
import useSongCreation from './useSongCreation';
import useStaleLyricsCheck from './useStaleLyricsCheck';

function DraftReview({catalog, occasion}) {
  const {limits} = catalog;
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const scrollProps = useFocusedFieldScroll();
  const [draft, changeDraft] = useDraft();
  const request = useMemo(
    () => buildSongRequest(draft, catalog),
    [draft, catalog],
  );
  const draftCheck = useDraftCheck(request);
  const {mutation, isRetry, canvas} = useSongCreation({
    request,
    cover: draft.cover,
    occasion,
    limits,
  });
  const {error} = mutation;
  const isFieldError = locateRefusal(error) !== null;
  const fieldError = isFieldError ? error : draftCheck.error;
  const isLocked = mutation.isPending || mutation.isSuccess;
  const {confirmLyrics, staleLyricsSheet} = useStaleLyricsCheck(createSong);
  useCreationNavigation(mutation);

  function createSong() {
    Keyboard.dismiss();
    mutation.mutate();
  }

  function changeFields(changes) {
    // Autocorrect can change a field after Create, and a reset would then drop the reply.
    if (error) {
      mutation.reset();
    }
    changeDraft(changes);
  }

  function openStep(route) {
    navigation.navigate(route, {
      isRevision: true,
      fieldErrors: getRefusalMessage(fieldError, route) && fieldError.fields,
    });
  }

  return (
    <>
      {canvas}
      <Screen
        {...scrollProps}
        header={<StepHeader title="Review" />}
        footer={
          <CreateAction
            error={isFieldError ? null : error}
            isRetry={isRetry}
            isPending={isLocked}
            onCreate={confirmLyrics}
          />
        }
        contentStyle={[styles.content, isLocked && styles.locked]}>
        <View style={hasLargeText ? styles.titleColumn : styles.titleRow}>
          <CoverButton
            cover={draft.cover}
            occasionId={occasion.id}
            title={request.title}
            onPress={() => openStep(ROUTES.cover)}
          />
          <DraftTitleField
            draft={draft}
            catalog={catalog}
            error={fieldError?.fields.title}
            style={hasLargeText ? styles.titleInColumn : styles.titleInRow}
            onChangeText={title => changeFields({title})}
          />
        </View>
        <StorySummary
          request={request}
          occasion={occasion}
          refusal={getRefusalMessage(fieldError, ROUTES.story)}
          onEdit={() => openStep(ROUTES.story)}
        />
        <SoundSummary
          sound={draft.sound}
          onEdit={() => openStep(ROUTES.sound)}
        />
        <LyricsSummary
          draft={draft}
          refusal={getRefusalMessage(fieldError, ROUTES.lyricsPreview)}
          onOpen={() => openStep(ROUTES.lyricsPreview)}
        />
        <PronunciationCard
          request={request}
          hints={draft.pronunciations}
          songNames={draftCheck.names}
          refusals={listHintRefusals(fieldError, request)}
          limits={limits}
          onChange={pronunciations => changeFields({pronunciations})}
        />
      </Screen>
      {staleLyricsSheet}
    </>
  );
}

export default function ReviewScreen() {
  return <DraftGate Content={DraftReview} />;
}
