import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {View} from 'react-native';
import {colors, sizes} from '../../../../theme';
import {formatPercent, STAGE_TITLES} from '../../../../utils/formatProgress';
import Card from '../../../common/Card';
import ProgressBar from '../../../common/ProgressBar';
import Spinner from '../../../common/Spinner';
import Text from '../../../common/Text';
import styles from './style';

const STEPS = [
  {status: 'queued', title: 'Getting started'},
  {status: 'writing_lyrics', title: 'Lyrics from your story'},
  {status: 'generating', title: 'Melody, band and voice'},
];

// `offset` is the step's index minus the current step's index.
function StepIcon({offset, color}) {
  if (offset === 0) {
    return <Spinner color="text" />;
  }
  return offset < 0 ? (
    <CircleCheck color={color} size={sizes.icon} />
  ) : (
    <Circle color={colors.placeholder} size={sizes.icon} />
  );
}

/** The stage and progress that the worker reports for a version in flight. */
export default function GenerationProgress({song, version, color}) {
  const steps = STEPS.filter(
    ({status}) => status !== 'writing_lyrics' || song.lyricsMode !== 'own',
  );
  const stepIndex = steps.findIndex(({status}) => status === version.status);
  const stageTitle = STAGE_TITLES[version.status];
  return (
    <>
      <Card
        accessible
        role="progressbar"
        aria-label={stageTitle}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(100 * version.progress)}
        style={styles.card}>
        <View style={styles.titleRow}>
          <Text variant="cardTitle" style={styles.title}>
            {stageTitle}
          </Text>
          {version.progress > 0 && (
            <Text variant="cardTitle" style={{color}}>
              {formatPercent(version.progress)}
            </Text>
          )}
        </View>
        <ProgressBar fraction={version.progress} color={color} />
        <View aria-hidden style={styles.steps}>
          {steps.map(({status, title}, index) => (
            <View key={status} style={styles.step}>
              <StepIcon offset={index - stepIndex} color={color} />
              <Text
                variant="bodySmall"
                color={index === stepIndex ? 'text' : 'textSecondary'}
                style={styles.title}>
                {title}
              </Text>
            </View>
          ))}
        </View>
      </Card>
      <Text variant="caption" color="textSecondary" align="center">
        You can leave this screen. The song will be waiting in your library.
      </Text>
    </>
  );
}
