import {useRoute} from '@react-navigation/native';
import {View} from 'react-native';
import Header from '../../../common/Header';
import Text from '../../../common/Text';
import {STEP_ROUTES} from '../useNextStep';
import styles from './style';

/** The top bar of a step, with its progress. A step that was reopened from Review shows none. */
export default function StepHeader({title}) {
  const {name, params} = useRoute();
  if (params?.isRevision) {
    return <Header title={title} />;
  }
  const stepIndex = STEP_ROUTES.indexOf(name);
  const counter = (
    <Text
      variant="caption"
      color="textSecondary"

      style={styles.counter}>
      {stepIndex + 1} of {STEP_ROUTES.length}
    </Text>
  );
  return (
    <>
      <Header title={title} trailing={counter} />
      <View style={styles.progress}>
        {STEP_ROUTES.map((route, index) => (
          <View
            key={route}
            style={[styles.segment, index <= stepIndex && styles.reached]}
          />
        ))}
      </View>
    </>
  );
}
