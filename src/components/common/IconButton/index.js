import {colors, sizes} from '../../../theme';
import Spinner from '../Spinner';
import Touchable from '../Touchable';
import styles from './style';

export default function IconButton({
  Icon,
  label,
  color = 'text',
  size = sizes.iconLarge,
  isBusy,
  style,
  ...props
}) {
  return (
    <Touchable
      label={label}
      isBusy={isBusy}
      style={[styles.button, style]}
      {...props}>
      {isBusy ? (
        <Spinner color={color} />
      ) : (
        <Icon color={colors[color]} size={size} />
      )}
    </Touchable>
  );
}
