import {FormProvider} from 'react-hook-form';
import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import DraftGate from '../../components/feature/create/DraftGate';
import LyricsFields from '../../components/feature/create/LyricsFields';
import RecipientFields from '../../components/feature/create/RecipientFields';
import StepHeader from '../../components/feature/create/StepHeader';
import useNextStep from '../../components/feature/create/useNextStep';
import useFocusedFieldScroll from '../../hooks/useFocusedFieldScroll';
import useStoryForm from './useStoryForm';

function StoryForm({catalog: {limits}, occasion}) {
  const form = useStoryForm(occasion, limits);
  const scrollProps = useFocusedFieldScroll();
  const nextStep = useNextStep();
  const recipientFields = (
    <RecipientFields occasion={occasion} limits={limits} />
  );

  return (
    <Screen
      {...scrollProps}
      header={<StepHeader title={occasion.label} />}
      footer={
        <Button
          title={nextStep.title}
          onPress={form.handleSubmit(nextStep.onPress)}
        />
      }>
      <Text role="heading" variant="heading">
        {occasion.heading}
      </Text>
      <FormProvider {...form}>
        {occasion.isNameRequired && recipientFields}
        <LyricsFields occasion={occasion} limits={limits} />
        {!occasion.isNameRequired && (
          <>
            <Text role="heading" variant="cardTitle">
              Is it for someone?{' '}
              <Text variant="bodySmall" color="textSecondary">
                Optional
              </Text>
            </Text>
            {recipientFields}
          </>
        )}
      </FormProvider>
    </Screen>
  );
}

export default function StoryScreen() {
  return <DraftGate Content={StoryForm} />;
}
