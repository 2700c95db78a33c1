import {createSlice, nanoid} from '@reduxjs/toolkit';

/** `payload` is a Draft (src/utils/draft/model.js), or null if the account has none. */
const initialState = {
  id: null,
  payload: null,
  updatedAt: null,
  // The create request whose outcome is unknown: {fingerprint, idempotencyKey, coverId}.
  submission: null,
};

function addTimestamp(payload) {
  return {payload, meta: {timestamp: Date.now()}};
}

const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    startDraft: {
      prepare: payload => addTimestamp({id: nanoid(), payload}),
      reducer: (state, action) => ({
        ...initialState,
        ...action.payload,
        updatedAt: action.meta.timestamp,
      }),
    },
    updateDraft: {
      prepare: addTimestamp,
      reducer(state, action) {
        if (state.payload) {
          Object.assign(state.payload, action.payload);
          state.updatedAt = action.meta.timestamp;
        }
      },
    },
    setSubmission(state, action) {
      state.submission = action.payload;
    },
    clearDraft: () => initialState,
  },
  selectors: {
    selectDraft: state => state.payload,
    selectDraftId: state => state.id,
    selectSubmission: state => state.submission,
  },
});

export const {startDraft, updateDraft, setSubmission, clearDraft} =
  draftSlice.actions;
export const {selectDraft, selectDraftId, selectSubmission} =
  draftSlice.selectors;
export default draftSlice.reducer;
