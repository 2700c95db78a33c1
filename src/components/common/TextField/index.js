import {useState} from 'react';
import {TextInput, View} from 'react-native';
import useAnnouncement from '../../../hooks/useAnnouncement';
import {colors, maxFontScales} from '../../../theme';
import Text from '../Text';
import styles from './style';

/**
 * A labelled input with its error below it. `counter` is a text such as "34/500".
 * Inside a Sheet, pass `InputComponent={BottomSheetTextInput}` to keep it above the keyboard.
 */
export default function TextField({
  label,
  counter,
  error,
  InputComponent = TextInput,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...props
}) {
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {counter ? (
          <Text variant="caption" color={error ? 'error' : 'textSecondary'}>
            {counter}
          </Text>
        ) : null}
      </View>
      <InputComponent
        aria-label={label}
        accessibilityHint={error}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={maxFontScales.body}
        placeholderTextColor={colors.placeholder}
        selectionColor={colors.accentLight}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          error && styles.invalid,
          inputStyle,
        ]}
        {...props}
      />
      {error ? (
        <Text role="alert" variant="caption" color="error">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
