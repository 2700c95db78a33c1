import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {View} from 'react-native';
import getLengthError from '../../../../utils/getLengthError';
import {normalizeLine} from '../../../../utils/normalizeText';
import Button from '../../../common/Button';
import CountedField from '../../../common/CountedField';
import Sheet from '../../../common/Sheet';
import styles from './style';

function NameForm({maxCharacters, onSubmit}) {
  const [text, setText] = useState('');
  const name = normalizeLine(text);
  const isValid = Boolean(name) && !getLengthError(name, maxCharacters);
  return (
    <>
      <CountedField
        label="The name, as it's written in the song"
        value={text}
        maxCharacters={maxCharacters}
        InputComponent={BottomSheetTextInput}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={setText}
      />
      <Button
        title="Add name"
        isDisabled={!isValid}
        onPress={() => onSubmit(name)}
      />
    </>
  );
}

/** Offers a hint for each of `names`, and for any other name that the user types. */
export default function NameSuggestions({names, maxCharacters, onAdd}) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function addTypedName(name) {
    setIsSheetOpen(false);
    onAdd(name);
  }

  return (
    <View style={styles.links}>
      {names.map(name => (
        <Button
          key={name}
          variant="link"
          Icon={Plus}
          title={name}
          label={`Add a hint for ${name}`}
          style={styles.link}
          onPress={() => onAdd(name)}
        />
      ))}
      <Button
        variant="link"
        Icon={Plus}
        title="Add a name"
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        title="Add a name"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}>
        <NameForm maxCharacters={maxCharacters} onSubmit={addTypedName} />
      </Sheet>
    </View>
  );
}
