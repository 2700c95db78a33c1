import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useController, useForm} from 'react-hook-form';
import {getErrorMessage} from '../../api/errors';
import {useUpdateSongMutation} from '../../api/songs';
import Button from '../../components/common/Button';
import Header from '../../components/common/Header';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import CoverEditor from '../../components/feature/cover/CoverEditor';
import PhotoUploadStatus from '../../components/feature/cover/PhotoUploadStatus';
import useCoverUpload from '../../components/feature/cover/useCoverUpload';
import TitleField from '../../components/feature/create/TitleField';
import useFocusedFieldScroll from '../../hooks/useFocusedFieldScroll';
import usePlayer from '../../hooks/usePlayer';
import {getSongCover} from '../../utils/draft/model';
import {getTitleError} from '../../utils/draft/validation';
import {normalizeLine} from '../../utils/normalizeText';
import useDiscardConfirmation from './useDiscardConfirmation';

export default function SongForm({song, limits}) {
  const navigation = useNavigation();
  const player = usePlayer();
  const scrollProps = useFocusedFieldScroll();
  const {mutateAsync: updateSong} = useUpdateSongMutation(song.id);
  const {clearErrors, control, formState, handleSubmit, setError} = useForm({
    defaultValues: {title: song.title, cover: getSongCover(song)},
  });
  const {dirtyFields, errors, isDirty, isSubmitting, isSubmitSuccessful} =
    formState;
  const {field: titleField} = useController({
    control,
    name: 'title',
    rules: {validate: text => getTitleError(text, limits)},
  });
  const {value: cover, onChange: setCover} = useController({
    control,
    name: 'cover',
  }).field;
  const title = normalizeLine(titleField.value);
  const coverProps = {cover, occasionId: song.occasion, title};
  const {sendWithCover, canvas} = useCoverUpload(coverProps);
  const discardSheet = useDiscardConfirmation(isDirty && !isSubmitSuccessful);

  useEffect(() => {
    if (isSubmitSuccessful) {
      navigation.goBack();
    }
  }, [isSubmitSuccessful, navigation]);

  function changeCover(newCover) {
    clearErrors('root');
    setCover(newCover);
  }

  async function saveSong() {
    try {
      const savedSong = await sendWithCover(coverId =>
        updateSong({title, coverId}),
      );
      player.updateSongMetadata(savedSong);
    } catch (error) {
      const titleRefusal = error.fields?.title;
      setError(
        titleRefusal ? 'title' : 'root',
        {message: titleRefusal ?? getErrorMessage(error)},
        {shouldFocus: true},
      );
    }
  }

  return (
    <>
      {canvas}
      <Screen
        {...scrollProps}
        header={<Header title="Edit song" />}
        footer={
          <>
            {errors.root ? (
              <Notice
                tone="error"
                message={errors.root.message}
                action={{title: 'Retry', onPress: handleSubmit(saveSong)}}
              />
            ) : (
              <PhotoUploadStatus cover={cover} />
            )}
            <Button
              title="Save"
              isBusy={isSubmitting}
              isDisabled={!isDirty}
              onPress={handleSubmit(saveSong)}
            />
          </>
        }>
        <CoverEditor
          {...coverProps}
          onChange={changeCover}
          onPickPhoto={uri => changeCover({type: 'photo', uri})}
        />
        <TitleField
          ref={titleField.ref}
          value={titleField.value}
          limits={limits}
          error={errors.title?.message}
          onChangeText={titleField.onChange}
        />
        {dirtyFields.title && cover?.type === 'uploaded' && (
          <Text variant="caption" color="textSecondary">
            To put the new title on the cover, choose Classic or Make a cover.
          </Text>
        )}
      </Screen>
      {discardSheet}
    </>
  );
}
