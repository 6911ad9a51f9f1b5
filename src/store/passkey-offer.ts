import { create } from 'zustand';

/** True from a sign-in by code until the user answers, or the app restarts. */
export const usePasskeyOffer = create<boolean>(() => false);
