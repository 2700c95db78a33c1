import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import SegmentedControl from '../../components/common/SegmentedControl';
import Text from '../../components/common/Text';
import BeatExample from '../../components/feature/create/BeatExample';
import DraftGate from '../../components/feature/create/DraftGate';
import GenreGrid from '../../components/feature/create/GenreGrid';
import SoundChoice from '../../components/feature/create/SoundChoice';
import StepHeader from '../../components/feature/create/StepHeader';
import useNextStep from '../../components/feature/create/useNextStep';
import useDraft from '../../hooks/useDraft';
import styles from './Sound.style';

const CHOICES = [
  {field: 'genre', listName: 'genres', label: 'Genre', Picker: GenreGrid},
  {field: 'mood', listName: 'moods', label: 'Mood'},
  {
    field: 'tempo',
    listName: 'tempos',
    label: 'Tempo',
    Picker: SegmentedControl,
  },
  {field: 'vocal', listName: 'vocals', label: 'Voice'},
  {field: 'era', listName: 'eras', label: 'Era'},
];

function SoundForm({catalog}) {
  const [{sound}, changeDraft] = useDraft();
  const nextStep = useNextStep();
  return (
    <Screen
      header={<StepHeader title="Sound" />}
      footer={
        <>
          <BeatExample genre={sound.genre} era={sound.era} />
          <Button {...nextStep} />
        </>
      }
      contentStyle={styles.content}>
      <Text role="heading" variant="heading">
        How should it sound?
      </Text>
      {CHOICES.map(({field, listName, ...props}) => (
        <SoundChoice
          key={field}
          options={catalog[listName]}
          value={sound[field]}
          onChange={optionId =>
            changeDraft({sound: {...sound, [field]: optionId}})
          }
          {...props}
        />
      ))}
    </Screen>
  );
}

export default function SoundScreen() {
  return <DraftGate Content={SoundForm} />;
}
