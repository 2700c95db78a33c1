import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {useController, useForm} from 'react-hook-form';
import {useCatalogQuery} from '../../../../api/catalog';
import {useReportSongMutation} from '../../../../api/songs';
import getLengthError from '../../../../utils/getLengthError';
import ChipGroup from '../../../common/ChipGroup';
import CountedField from '../../../common/CountedField';
import {showToast} from '../../../common/Toaster';
import MutationSheet from '../MutationSheet';
import styles from './style';

const REASON_OPTIONS = [
  {id: 'offensive', label: 'Offensive'},
  {id: 'wrong_lyrics', label: 'Wrong words'},
  {id: 'poor_audio', label: 'Poor sound'},
  {id: 'other', label: 'Something else'},
];

// Subscribes inside the sheet's portal. A value from outside would arrive one render late, and the
// native input would revert each keystroke in between.
function CommentField({control, maxLength}) {
  const {field} = useController({
    control,
    name: 'comment',
    rules: {validate: text => getLengthError(text, maxLength)},
  });
  return (
    <CountedField
      label="Details (optional)"
      maxCharacters={maxLength}
      InputComponent={BottomSheetTextInput}
      multiline
      value={field.value}
      inputStyle={styles.commentInput}
      onChangeText={field.onChange}
    />
  );
}

export default function ReportSheet({song, versionNumber, ...sheetProps}) {
  const maxLength = useCatalogQuery().data?.limits.maxCommentLength;
  const reportSong = useReportSongMutation(song.id);
  const {control, handleSubmit, reset} = useForm({
    mode: 'onChange',
    defaultValues: {reason: null, comment: ''},
  });
  const reason = useController({control, name: 'reason'});

  function handleSuccess() {
    reset();
    sheetProps.onClose();
    showToast('Thank you. Your report is sent.');
  }

  function sendReport(values) {
    reportSong.mutate({versionNumber, ...values}, {onSuccess: handleSuccess});
  }

  return (
    <MutationSheet
      mutation={reportSong}
      title="Report a problem"
      message={`What's wrong with version ${versionNumber}?`}
      confirmTitle="Send report"
      isConfirmDisabled={!reason.field.value}
      onConfirm={handleSubmit(sendReport)}
      {...sheetProps}>
      <ChipGroup
        label="Reason"
        options={REASON_OPTIONS}
        value={reason.field.value}
        onChange={reason.field.onChange}
      />
      {maxLength !== undefined && (
        <CommentField control={control} maxLength={maxLength} />
      )}
    </MutationSheet>
  );
}
