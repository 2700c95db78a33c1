import countCharacters from '../../../utils/countCharacters';
import getLengthError from '../../../utils/getLengthError';
import TextField from '../TextField';

/**
 * A TextField with a counter. Text past `maxCharacters` gets an error instead of being truncated,
 * so that a paste loses nothing.
 */
export default function CountedField({
  maxCharacters,
  hasCounter = true,
  multiline = false,
  allowsLineBreaks = multiline,
  error,
  ...props
}) {
  const options = {isMultiline: allowsLineBreaks};
  const lengthError = getLengthError(props.value, maxCharacters, options);
  const counter = `${countCharacters(props.value, options)}/${maxCharacters}`;
  return (
    <TextField
      multiline={multiline}
      counter={hasCounter || lengthError ? counter : undefined}
      error={lengthError ?? error}
      {...props}
    />
  );
}
