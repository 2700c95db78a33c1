import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {Keyboard, View} from 'react-native';
import {useDraftCheckQuery} from '../../api/previews';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import CoverButton from '../../components/feature/cover/CoverButton';
import CreateAction from '../../components/feature/create/CreateAction';
import DraftGate from '../../components/feature/create/DraftGate';
import LyricsSummary from '../../components/feature/create/LyricsSummary';
import PronunciationCard from '../../components/feature/create/PronunciationCard';
import SoundSummary from '../../components/feature/create/SoundSummary';
import StepHeader from '../../components/feature/create/StepHeader';
import StorySummary from '../../components/feature/create/StorySummary';
import TitleField from '../../components/feature/create/TitleField';
import useDraft from '../../hooks/useDraft';
import ROUTES from '../../navigator/routes';
import {
  getRefusalMessage,
  listHintRefusals,
  locateRefusal,
} from '../../utils/draft/refusals';
import {buildPreviewRequest, buildSongRequest} from '../../utils/draft/request';
import styles from './Review.style';
import useCreationNavigation from './useCreationNavigation';
import useSongCreation from './useSongCreation';
import useStaleLyricsCheck from './useStaleLyricsCheck';

function DraftReview({catalog, occasion}) {
  const {limits} = catalog;
  const navigation = useNavigation();
  const [draft, changeDraft] = useDraft();
  const request = buildSongRequest(draft, catalog);
  const previewRequest = buildPreviewRequest(draft, catalog);
  const draftCheck = useDraftCheckQuery(previewRequest);
  const {mutation, isRetry, canvas} = useSongCreation({
    request,
    cover: draft.cover,
    occasion,
    limits,
  });
  const {error, reset: clearError} = mutation;
  const isLocked = mutation.isPending || mutation.isSuccess;
  const {confirmLyrics, staleLyricsSheet} = useStaleLyricsCheck(createSong);
  useCreationNavigation(mutation);
  useFocusEffect(useCallback(() => clearError, [clearError]));

  function createSong() {
    Keyboard.dismiss();
    mutation.mutate();
  }

  function changeFields(changes) {
    clearError();
    changeDraft(changes);
  }

  function openStep(route) {
    navigation.navigate(route, {
      isRevision: true,
      fieldErrors:
        getRefusalMessage(draftCheck.error, route) && draftCheck.error.fields,
    });
  }

  return (
    <>
      {canvas}
      <Screen
        header={<StepHeader title="Review" />}
        footer={
          <CreateAction
            error={locateRefusal(error) ? null : error}
            isRetry={isRetry}
            isPending={isLocked}
            onCreate={confirmLyrics}
          />
        }
        contentStyle={[styles.content, isLocked && styles.locked]}>
        <View style={styles.titleRow}>
          <CoverButton
            cover={draft.cover}
            occasionId={occasion.id}
            title={request.title}
            onPress={() => openStep(ROUTES.cover)}
          />
          <TitleField
            draft={draft}
            catalog={catalog}
            error={error?.fields?.title}
            style={styles.title}
            onChangeText={title => changeFields({title})}
          />
        </View>
        <StorySummary
          request={request}
          occasion={occasion}
          refusal={getRefusalMessage(draftCheck.error, ROUTES.story)}
          onEdit={() => openStep(ROUTES.story)}
        />
        <SoundSummary
          sound={draft.sound}
          onEdit={() => openStep(ROUTES.sound)}
        />
        <LyricsSummary
          draft={draft}
          refusal={getRefusalMessage(draftCheck.error, ROUTES.lyricsPreview)}
          onOpen={() => openStep(ROUTES.lyricsPreview)}
        />
        <PronunciationCard
          previewRequest={previewRequest}
          hints={draft.pronunciations}
          songNames={draftCheck.data?.names ?? []}
          refusals={listHintRefusals(error, request)}
          limits={limits}
          onChange={pronunciations => changeFields({pronunciations})}
        />
        <Text variant="caption" color="textSecondary">
          The voice is computer-generated, and every song is a little different.
          Length, pronunciation, lyrics and sound can vary, so we can't promise
          an exact result.
        </Text>
      </Screen>
      {staleLyricsSheet}
    </>
  );
}

export default function ReviewScreen() {
  return <DraftGate Content={DraftReview} />;
}
