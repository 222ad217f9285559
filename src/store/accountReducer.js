import { createAction } from '@reduxjs/toolkit';

import { createAccountDraft, createEmptyAccount } from './accountState';
import { createRows, deleteRows, editRows } from './localEdits';
import {
  countUploadAttempt,
  removeUpload,
  resetUploadAttempts,
} from './pendingUploads';
import { applyPulledRows, applyPushResults } from './serverMerges';
import { signedIn, signedOut } from './sessionSlice';

export const rowsCreated = createAction('account/rowsCreated');
export const rowsEdited = createAction('account/rowsEdited');
export const rowsDeleted = createAction('account/rowsDeleted');
export const changesPushed = createAction('account/changesPushed');
export const rowsPulled = createAction('account/rowsPulled');
export const syncPositionChanged = createAction('account/syncPositionChanged');
export const uploadRemoved = createAction('account/uploadRemoved');
export const uploadFailed = createAction('account/uploadFailed');
export const uploadsReset = createAction('account/uploadsReset');

const DRAFT_HANDLERS = {
  [rowsCreated.type]: createRows,
  [rowsEdited.type]: editRows,
  [rowsDeleted.type]: deleteRows,
  [changesPushed.type]: applyPushResults,
  [rowsPulled.type]: applyPulledRows,
  [uploadRemoved.type]: removeUpload,
  [uploadFailed.type]: countUploadAttempt,
  [uploadsReset.type]: resetUploadAttempts,
};

const NO_ACCOUNT = createEmptyAccount(null);

export const accountReducer = (account = NO_ACCOUNT, { type, payload }) => {
  switch (type) {
    case signedIn.type:
      return payload.account;
    case signedOut.type:
      return NO_ACCOUNT;
    case syncPositionChanged.type:
      return { ...account, ...payload };
    default: {
      if (!DRAFT_HANDLERS[type]) {
        return account;
      }
      const draft = createAccountDraft(account);
      DRAFT_HANDLERS[type](draft, payload);
      return draft.getAccount();
    }
  }
};
