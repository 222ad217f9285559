import { createSlice } from '@reduxjs/toolkit';

const discardAccount = (session, userId) => {
  delete session.emailByUserId[userId];
  session.discardedUserIds.push(userId);
};

const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    // An expired session keeps its user id, and the account stays loaded.
    userId: null,
    isExpired: false,
    // Every account that has rows on this device.
    emailByUserId: {},
    // Accounts to remove from storage. Stored, so a restart resumes the removal.
    discardedUserIds: [],
  },
  reducers: {
    signedIn: (session, { payload: { account, email } }) => {
      // An address has a new id only after its earlier account was deleted.
      Object.entries(session.emailByUserId)
        .filter(([id, address]) => address === email && id !== account.userId)
        .forEach(([id]) => discardAccount(session, id));
      session.userId = account.userId;
      session.isExpired = false;
      session.emailByUserId[account.userId] = email;
    },
    sessionExpired: session => {
      session.isExpired = true;
    },
    signedOut: session => {
      if (session.userId !== null) {
        discardAccount(session, session.userId);
      }
      session.userId = null;
      session.isExpired = false;
    },
    accountRemoved: (session, { payload: userId }) => {
      session.discardedUserIds = session.discardedUserIds.filter(
        id => id !== userId,
      );
    },
  },
});

export const { signedIn, sessionExpired, signedOut, accountRemoved } =
  sessionSlice.actions;

export const sessionReducer = sessionSlice.reducer;
