import { RequestError } from '@/errors/request-error';
import { proposeNewKey, turnOnEncryption, unlockEncryption } from '@/services/encryption/key-setup';
import { loadEncryption } from '@/services/encryption/stored-key';

import { createDirectClient } from '../fake-api/direct-client';
import type { SimulatedDevice } from './device';
import type { Environment } from './environment';

/** Enters the recovery code if the device asks for it, or makes a new key if the server has none. */
export async function unlockDevice(
	{ server, userId, recoveryCodes }: Environment,
	{ keyContext }: SimulatedDevice,
) {
	if ((await loadEncryption(keyContext)).encryptionStatus !== 'locked') return;
	const api = createDirectClient(server, userId);
	const recoveryCode = recoveryCodes.get(server.getKey(userId)?.keyId ?? '');
	if (recoveryCode) return unlockEncryption(keyContext, api, recoveryCode);
	const proposal = await proposeNewKey(keyContext);
	recoveryCodes.set(proposal.keyId, proposal.recoveryCode);
	await turnOnEncryption(keyContext, api, proposal, proposal.recoveryCode);
}

/** The device's sync keeps running meanwhile, and the server's answer is sometimes lost. */
export async function runEncryptionAction(environment: Environment, device: SimulatedDevice) {
	const { server, userId, random, recoveryCodes, countEvent } = environment;
	if (!device.isOnline) return;
	if ((await loadEncryption(device.keyContext)).encryptionStatus !== 'off')
		return unlockDevice(environment, device);

	const proposal = await proposeNewKey(device.keyContext);
	recoveryCodes.set(proposal.keyId, proposal.recoveryCode);
	const api = createDirectClient(server, userId, (_request, execute) => {
		const response = execute();
		if (random.getBoolean(0.2)) throw new RequestError('unreachable');
		return response;
	});
	try {
		await turnOnEncryption(device.keyContext, api, proposal, proposal.recoveryCode);
		device.hasSeenEncryption = true;
		countEvent('encryption turned on');
	} catch (error) {
		if (!(error instanceof RequestError)) throw error;
	}
}
