import { create } from 'zustand';

export const useUpdateStore = create(() => ({ isUpdateReady: false }));
