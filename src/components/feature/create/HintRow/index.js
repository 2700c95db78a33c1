import Square from 'lucide-react-native/icons/square';
import Volume from 'lucide-react-native/icons/volume-2';
import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';
import useAnnouncement from '../../../../hooks/useAnnouncement';
import useErrorFocus from '../../../../hooks/useErrorFocus';
import useIsOnline from '../../../../hooks/useIsOnline';
import {sizes} from '../../../../theme';
import getLengthError from '../../../../utils/getLengthError';
import Button from '../../../common/Button';
import IconButton from '../../../common/IconButton';
import Text from '../../../common/Text';
import TextField from '../../../common/TextField';
import fieldStyles from '../../../common/TextField/style';
import styles from './style';

function PreviewButton({name, status, onPlay, onStop}) {
  const isOnline = useIsOnline();
  const props =
    status === 'playing'
      ? {title: 'Stop', Icon: Square, onPress: onStop}
      : {
          title: 'Hear it',
          Icon: Volume,
          onPress: onPlay,
          isDisabled: !isOnline,
        };
  return (
    <Button
      variant="compact"
      label={`${props.title}: ${name}`}
      isBusy={status === 'loading'}
      style={styles.previewButton}
      {...props}
    />
  );
}

/** One name's hint and preview. `preview` is `{status, errorMessage}`; `onRemove` is optional. */
export default function HintRow({
  name,
  hint,
  maxCharacters,
  refusal,
  preview,
  onChangeHint,
  onPlay,
  onStop,
  onRemove,
}) {
  const inputRef = useErrorFocus(refusal);
  const error =
    getLengthError(hint, maxCharacters, {isMultiline: false}) ??
    refusal ??
    preview.errorMessage;
  useAnnouncement(error);

  return (
    <View style={fieldStyles.field}>
      <View style={styles.row}>
        <View style={styles.field}>
          <TextField
            ref={inputRef}
            label={name}
            aria-label={`How to say ${name}`}
            accessibilityHint={error}
            value={hint}
            placeholder="Sounds like"
            autoCapitalize="none"
            autoCorrect={false}
            spellCheck={false}
            enterKeyHint="done"
            inputStyle={[
              styles.input,
              onRemove && styles.removableInput,
              refusal && fieldStyles.invalid,
            ]}
            onChangeText={onChangeHint}
          />

          {onRemove && (
            <IconButton
              Icon={X}
              label={`Remove ${name}`}
              color="textSecondary"
              size={sizes.icon}
              style={styles.removeButton}
              onPress={onRemove}
            />
          )}
        </View>
        <PreviewButton
          name={name}
          status={preview.status}
          onPlay={onPlay}
          onStop={onStop}
        />
      </View>
      {error && (
        <Text role="alert" variant="caption" color="error">
          {error}
        </Text>
      )}
    </View>
  );
}
