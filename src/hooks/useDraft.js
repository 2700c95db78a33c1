import {useIsFocused} from '@react-navigation/native';
import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectDraft, updateDraft} from '../stores/slices/draft';

/**
 * Returns `[draft, changeDraft(changes)]`. A covered screen keeps its last draft until it regains
 * focus, so typing on one step never re-renders the others.
 */
export default function useDraft() {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const draft = useSelector(
    selectDraft,
    (previous, next) => !isFocused || previous === next,
  );
  const changeDraft = useCallback(
    changes => {
      dispatch(updateDraft(changes));
    },
    [dispatch],
  );
  return [draft, changeDraft];
}
