import CountedField from '../../../common/CountedField';
import styles from './style';

/** A song's title: one line of text that wraps, so that all of it stays visible. */
export default function TitleField({limits, onChangeText, ...props}) {
  return (
    <CountedField
      multiline
      allowsLineBreaks={false}
      label="Title"
      maxCharacters={limits.maxTitleLength}
      autoCapitalize="words"
      enterKeyHint="done"
      submitBehavior="blurAndSubmit"
      scrollEnabled={false}
      inputStyle={styles.input}
      onChangeText={text => onChangeText(text.replace(/[\r\n]+/g, ' '))}
      {...props}
    />
  );
}
