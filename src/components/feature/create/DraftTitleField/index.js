import useErrorFocus from '../../../../hooks/useErrorFocus';
import {suggestTitle} from '../../../../utils/draft/title';
import TitleField from '../TitleField';

/** The draft's title. It follows the suggestion until it is edited, and falls back to it if empty. */
export default function DraftTitleField({draft, catalog, error, ...props}) {
  const inputRef = useErrorFocus(error);
  const suggestedTitle = suggestTitle(draft, catalog);
  return (
    <TitleField
      ref={inputRef}
      value={draft.title ?? suggestedTitle}
      placeholder={suggestedTitle}
      limits={catalog.limits}
      error={error}
      {...props}
    />
  );
}
