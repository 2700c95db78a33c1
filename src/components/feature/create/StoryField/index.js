import {useController} from 'react-hook-form';
import CountedField from '../../../common/CountedField';

/** A text field of the story form. It alone re-renders when its value changes. */
export default function StoryField({name, ...props}) {
  const {field, fieldState} = useController({name});
  return (
    <CountedField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      // A multiline field grows with its text, and the screen scrolls instead.
      scrollEnabled={false}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...props}
    />
  );
}
