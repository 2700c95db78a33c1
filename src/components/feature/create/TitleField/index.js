import useErrorFocus from '../../../../hooks/useErrorFocus';
import {suggestTitle} from '../../../../utils/draft/title';
import CountedField from '../../../common/CountedField';

/** The draft's title. It follows the suggestion until it is edited, and falls back to it if empty. */
export default function TitleField({draft, catalog, error, ...props}) {
  const inputRef = useErrorFocus(error);
  const suggestedTitle = suggestTitle(draft, catalog);
  return (
    <CountedField
      ref={inputRef}
      label="Title"
      value={draft.title ?? suggestedTitle}
      placeholder={suggestedTitle}
      maxCharacters={catalog.limits.maxTitleLength}
      error={error}
      autoCapitalize="words"
      enterKeyHint="done"
      {...props}
    />
  );
}
