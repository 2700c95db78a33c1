import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useStore} from 'react-redux';
import ReplaceDraftSheet from '../components/feature/create/ReplaceDraftSheet';
import ROUTES from '../navigator/routes';
import {selectDraft, startDraft} from '../stores/slices/draft';
import {hasUserContent} from '../utils/draft/model';

/**
 * `openNewDraft(draft)` stores `draft` and opens the form, but asks before it replaces the user's
 * work. The caller renders `confirmationSheet`.
 */
export default function useStartDraft() {
  const navigation = useNavigation();
  const store = useStore();
  const [pendingDraft, setPendingDraft] = useState(null);

  function openForm() {
    setPendingDraft(null);
    navigation.navigate(ROUTES.story);
  }

  function replaceDraft(draft) {
    store.dispatch(startDraft(draft));
    openForm();
  }

  function openNewDraft(draft) {
    if (hasUserContent(selectDraft(store.getState()))) {
      setPendingDraft(draft);
    } else {
      replaceDraft(draft);
    }
  }

  const confirmationSheet = (
    <ReplaceDraftSheet
      isOpen={pendingDraft !== null}
      onContinue={openForm}
      onReplace={() => replaceDraft(pendingDraft)}
      onClose={() => setPendingDraft(null)}
    />
  );
  return {openNewDraft, confirmationSheet};
}
