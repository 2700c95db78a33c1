import {useController, useFormContext} from 'react-hook-form';
import CountedField from '../../../common/CountedField';

/** A text field of the story form. It alone re-renders when its value changes. */
export default function StoryField({name, ...props}) {
  const {field, fieldState} = useController({name});
  const {trigger} = useFormContext();

  function changeText(text) {
    field.onChange(text);
    // The form revalidates by itself only after a submit, and a server's refusal can precede one.
    if (fieldState.error) {
      trigger(name);
    }
  }

  return (
    <CountedField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={changeText}
      onBlur={field.onBlur}
      {...props}
    />
  );
}
