import {ActivityIndicator} from 'react-native';
import {colors} from '../../../theme';

export default function Spinner({
  color = 'accentLight',
  label = 'Loading',
  ...props
}) {
  return (
    <ActivityIndicator aria-label={label} color={colors[color]} {...props} />
  );
}
