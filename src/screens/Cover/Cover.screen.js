import {useRoute} from '@react-navigation/native';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import CoverEditor from '../../components/feature/cover/CoverEditor';
import PhotoUploadStatus from '../../components/feature/cover/PhotoUploadStatus';
import DraftGate from '../../components/feature/create/DraftGate';
import DraftTitleField from '../../components/feature/create/DraftTitleField';
import StepHeader from '../../components/feature/create/StepHeader';
import useNextStep from '../../components/feature/create/useNextStep';
import {useServices} from '../../context/ServicesContext';
import {useSession} from '../../context/SessionContext';
import useDraft from '../../hooks/useDraft';
import useFocusedFieldScroll from '../../hooks/useFocusedFieldScroll';
import {getDraftTitle} from '../../utils/draft/title';

function CoverForm({catalog}) {
  const {files} = useServices();
  const {session} = useSession();
  const [draft, changeDraft] = useDraft();
  const scrollProps = useFocusedFieldScroll();
  const nextStep = useNextStep();
  const refusal = useRoute().params?.fieldErrors?.coverId;
  const isDesign = draft.cover?.type === 'design';

  async function keepPhoto(uri) {
    const fileReference = await files.keepDraftFile(session.user.id, uri);
    changeDraft({cover: {type: 'photo', fileReference}});
  }

  return (
    <Screen
      {...scrollProps}
      header={<StepHeader title="Cover" />}
      footer={
        <>
          {refusal && draft.cover?.type === 'uploaded' && (
            <Notice tone="error" message={refusal} />
          )}
          <PhotoUploadStatus cover={draft.cover} />
          <Button {...nextStep} />
        </>
      }>
      {!isDesign && (
        <Text role="heading" variant="heading">
          Give it a cover
        </Text>
      )}
      <CoverEditor
        cover={draft.cover}
        occasionId={draft.occasion}
        title={getDraftTitle(draft, catalog)}
        onChange={cover => changeDraft({cover})}
        onPickPhoto={keepPhoto}
      />
      {isDesign ? (
        <DraftTitleField
          draft={draft}
          catalog={catalog}
          onChangeText={title => changeDraft({title})}
        />
      ) : (
        <Text variant="caption" color="textSecondary" align="center">
          {draft.cover?.type === 'photo'
            ? 'Tap Photo again to pick a different one.'
            : 'You can change the cover later, for free.'}
        </Text>
      )}
    </Screen>
  );
}

export default function CoverScreen() {
  return <DraftGate Content={CoverForm} />;
}
