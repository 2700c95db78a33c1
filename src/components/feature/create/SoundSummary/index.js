import {useOptionLabel} from '../../../../api/catalog';
import joinDetails from '../../../../utils/joinDetails';
import Text from '../../../common/Text';
import SummaryCard from '../SummaryCard';

export default function SoundSummary({sound, onEdit}) {
  const getLabel = useOptionLabel();
  const details = [
    `${getLabel('eras', sound.era)} ${getLabel('genres', sound.genre)}`,
    getLabel('moods', sound.mood),
    getLabel('tempos', sound.tempo),
    `${getLabel('vocals', sound.vocal)} vocals`,
  ];
  return (
    <SummaryCard title="Sound" onEdit={onEdit}>
      <Text variant="bodySmall">{joinDetails(...details)}</Text>
      <Text variant="caption" color="textSecondary">
        The voice is computer-generated. Length, pronunciation, lyrics and sound
        can vary, so we can't promise an exact result.
      </Text>
    </SummaryCard>
  );
}
