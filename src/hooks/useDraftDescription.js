import {useSelector} from 'react-redux';
import {useOptionLabel} from '../api/catalog';
import {selectDraft} from '../stores/slices/draft';
import {hasUserContent} from '../utils/draft/model';
import {normalizeLine} from '../utils/normalizeText';

/** Returns a text such as "Birthday song for Maya", or null if the draft has no content. */
export default function useDraftDescription() {
  const getLabel = useOptionLabel();
  return useSelector(state => {
    const draft = selectDraft(state);
    if (!hasUserContent(draft)) {
      return null;
    }
    const subject = `${getLabel('occasions', draft.occasion)} song`;
    const name = normalizeLine(draft.recipientName);
    return name ? `${subject} for ${name}` : subject;
  });
}
