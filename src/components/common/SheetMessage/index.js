import Text from '../Text';
import styles from './style';

/** The explanation under a Sheet's title. */
export default function SheetMessage({children}) {
  return (
    <Text color="textSecondary" style={styles.message}>
      {children}
    </Text>
  );
}
