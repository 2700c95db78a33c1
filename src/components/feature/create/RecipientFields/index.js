import {useFormContext} from 'react-hook-form';
import {View} from 'react-native';
import useIsNarrowLayout from '../../../../hooks/useIsNarrowLayout';
import DateField from '../DateField';
import StoryField from '../StoryField';
import styles from './style';

const MIN_TWO_COLUMN_WIDTH = 360;

export default function RecipientFields({occasion, limits}) {
  const {setFocus} = useFormContext();
  const isRow = !useIsNarrowLayout(MIN_TWO_COLUMN_WIDTH);
  return (
    <>
      <StoryField
        name="recipientName"
        label="What do you call them?"
        placeholder={`e.g. ${occasion.nameExample}`}
        maxCharacters={limits.maxNameLength}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('relationship')}
      />
      <View style={[styles.fields, isRow && styles.row]}>
        <StoryField
          name="relationship"
          label="They are my"
          placeholder={`e.g. ${occasion.relationshipExample}`}
          maxCharacters={limits.maxNameLength}
          hasCounter={false}
          enterKeyHint="done"
          style={isRow && styles.column}
        />
        <DateField
          name="eventDate"
          label={occasion.dateLabel}
          style={isRow && styles.column}
        />
      </View>
    </>
  );
}
