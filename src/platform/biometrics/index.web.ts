import type { Biometrics } from './types';

export const biometrics: Biometrics | null = null;
