import {useNavigation, useRoute} from '@react-navigation/native';
import {Keyboard} from 'react-native';
import ROUTES from '../../../navigator/routes';

export const STEP_ROUTES = [
  ROUTES.story,
  ROUTES.sound,
  ROUTES.cover,
  ROUTES.review,
];

/**
 * Returns the `title` and `onPress` of a step's main button. Review reopens a step with the
 * `isRevision` param, and the button then returns to Review.
 */
export default function useNextStep() {
  const navigation = useNavigation();
  const {name, params} = useRoute();

  function leaveStep() {
    Keyboard.dismiss();
    if (params?.isRevision) {
      navigation.popTo(ROUTES.review);
    } else {
      navigation.navigate(STEP_ROUTES[STEP_ROUTES.indexOf(name) + 1]);
    }
  }

  return {title: params?.isRevision ? 'Done' : 'Next', onPress: leaveStep};
}
