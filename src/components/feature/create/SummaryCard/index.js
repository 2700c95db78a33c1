import {View} from 'react-native';
import Button from '../../../common/Button';
import Card from '../../../common/Card';
import Text from '../../../common/Text';
import styles from './style';

/** A section of Review. `onEdit` adds an Edit link. */
export default function SummaryCard({title, onEdit, children}) {
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        {onEdit && (
          <Button
            variant="link"
            title="Edit"
            label={`Edit ${title.toLowerCase()}`}
            style={styles.link}
            onPress={onEdit}
          />
        )}
      </View>
      <View style={styles.body}>{children}</View>
    </Card>
  );
}
