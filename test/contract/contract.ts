import { afterAll, beforeAll, describe } from 'vitest';

import { defineAccountContract } from './account-contract';
import { defineAuthContract } from './auth-contract';
import { defineEncryptionContract } from './encryption-contract';
import { defineIsolationContract } from './isolation-contract';
import { definePhotoContract } from './photo-contract';
import { definePublishingContract } from './publishing-contract';
import { definePurgeContract } from './purge-contract';
import { defineSyncContract } from './sync-contract';
import type { ContractTarget } from './target';
import { defineValidationContract } from './validation-contract';

/** Defines the tests that every implementation of the HTTP API must pass. */
export function defineContract(startTarget: () => Promise<ContractTarget>): void {
	const target = {} as ContractTarget;
	beforeAll(async () => void Object.assign(target, await startTarget()));
	afterAll(() => target.close());

	describe('sign-in', () => defineAuthContract(target));
	describe('account', () => defineAccountContract(target));
	describe('sync', () => defineSyncContract(target));
	describe('photos', () => definePhotoContract(target));
	describe('publishing', () => definePublishingContract(target));
	describe('purge', () => definePurgeContract(target));
	describe('encryption', () => defineEncryptionContract(target));
	describe('isolation', () => defineIsolationContract(target));
	describe('validation', () => defineValidationContract(target));
}
