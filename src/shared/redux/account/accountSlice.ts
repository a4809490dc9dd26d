import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { UserRole, type UserResponse } from '../../../services/api/generated/api.schemas';
import type { RootState } from '../rootReducer';

const MAX_STORED_ID_COUNT = 200;

const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  role: z.enum(UserRole),
  practiceId: z.string().nullable(),
  practiceName: z.string().nullable(),
});

/** The session token is not part of this state: it is stored in the keychain only. */
export const accountSchema = z.object({
  /** Kept when the session expires, so that the same user can resume with their choices. */
  user: userSchema.nullable().default(null),
  isSessionExpired: z.boolean().default(false),
  hasHealthDataConsent: z.boolean().default(false),
  /** Whether saved practices are subscribed automatically. Null until the user has been asked. */
  hasNewsConsent: z.boolean().nullable().default(null),
  /** By practice id: whether this device subscribed the account. Absent until it is decided. */
  newsChoices: z.record(z.string(), z.boolean()).default({}),
  /** The token that the current session is registered with for alerts, or null. */
  pushToken: z.string().nullable().default(null),
  shownAlertIds: z.array(z.string()).default([]),
  /** From alerts. They end reminders in the background, where no diary record is written. */
  cancelledBookingIds: z.array(z.string()).default([]),
});

const initialState = accountSchema.parse({});

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signedIn: (state, { payload: user }: PayloadAction<UserResponse>) => ({
      ...(state.user?.id === user.id ? state : initialState),
      user,
      isSessionExpired: false,
      pushToken: null,
    }),
    signedOut: () => initialState,
    sessionExpired: state => {
      state.isSessionExpired = state.user !== null;
    },
    userUpdated: (state, { payload: user }: PayloadAction<UserResponse>) => {
      if (state.user?.id === user.id) {
        Object.assign(state.user, user);
      }
    },
    healthDataConsentGiven: state => {
      state.hasHealthDataConsent = true;
    },
    newsConsentSet: (state, { payload }: PayloadAction<boolean>) => {
      state.hasNewsConsent = payload;
    },
    newsChoiceSet: (state, action: PayloadAction<{ practiceId: string; isEnabled: boolean }>) => {
      state.newsChoices[action.payload.practiceId] = action.payload.isEnabled;
    },
    newsChoiceRemoved: (state, { payload: practiceId }: PayloadAction<string>) => {
      delete state.newsChoices[practiceId];
    },
    pushTokenSet: (state, { payload }: PayloadAction<string | null>) => {
      state.pushToken = payload;
    },
    alertShown: (state, { payload: alertId }: PayloadAction<string>) => {
      state.shownAlertIds = [...state.shownAlertIds, alertId].slice(-MAX_STORED_ID_COUNT);
    },
    bookingCancelled: (state, { payload: bookingId }: PayloadAction<string>) => {
      state.cancelledBookingIds = [...state.cancelledBookingIds, bookingId].slice(
        -MAX_STORED_ID_COUNT,
      );
    },
  },
});

export const {
  alertShown,
  bookingCancelled,
  healthDataConsentGiven,
  newsChoiceRemoved,
  newsChoiceSet,
  newsConsentSet,
  pushTokenSet,
  sessionExpired,
  signedIn,
  signedOut,
  userUpdated,
} = accountSlice.actions;

/** Null unless there is a valid session. */
export function selectUser({ account }: RootState): UserResponse | null {
  return account.isSessionExpired ? null : account.user;
}
