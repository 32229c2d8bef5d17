import type { AxiosResponse, ResponseType } from 'axios';
import type { ZodType } from 'zod';

import { RequestError } from '@/errors/request-error';
import { errorResponseSchema } from '@common/api/errors';

import { loadAxios } from './load-axios';

export const REQUEST_TIMEOUT_MS = 10_000;

export interface ApiRequest {
	readonly method: 'GET' | 'POST' | 'PUT' | 'DELETE';
	/** Starts with `/`. */
	readonly path: string;
	readonly query?: Readonly<Record<string, string | number | undefined>>;
	/** Sent as JSON, or as multipart if it is a FormData. */
	readonly body?: unknown;
	/** Defaults to REQUEST_TIMEOUT_MS. */
	readonly timeoutMs?: number;
	readonly signal?: AbortSignal;
	/** Sends no token, so it also works without an account. */
	readonly isAnonymous?: boolean;
}

export interface BytesResponse {
	readonly bytes: Uint8Array<ArrayBuffer>;
	/** `name` is lowercase. */
	getHeader(name: string): string | null;
}

/** Every method rejects with a RequestError. */
export interface ApiClient {
	requestJson<Body>(request: ApiRequest, schema: ZodType<Body>): Promise<Body>;
	requestBytes(request: ApiRequest): Promise<BytesResponse>;
	/** For a route that answers 204. */
	sendRequest(request: ApiRequest): Promise<void>;
}

export interface ApiCredentials {
	readonly serverUrl: string | null;
	readonly token: string | null;
}

async function sendHttpRequest(
	{ serverUrl, token }: ApiCredentials,
	request: ApiRequest,
	responseType: ResponseType,
): Promise<AxiosResponse<unknown>> {
	const { default: axios } = await loadAxios().catch(() => {
		throw new RequestError('unreachable');
	});
	try {
		return await axios.request({
			method: request.method,
			url: serverUrl + request.path,
			params: request.query,
			data: request.body,
			headers: {
				Authorization: token ? `Bearer ${token}` : false,
				...(request.body === undefined && { 'Content-Type': false }),
			},
			timeout: request.timeoutMs ?? REQUEST_TIMEOUT_MS,
			signal: request.signal,
			responseType,
			validateStatus: null,
			maxRedirects: 0,
			transitional: { clarifyTimeoutError: true },
		});
	} catch (error) {
		if (axios.isCancel(error)) throw new RequestError('cancelled');
		const isTimeout = axios.isAxiosError(error) && error.code === 'ETIMEDOUT';
		throw new RequestError(isTimeout ? 'timeout' : 'unreachable');
	}
}

function toBytes(data: unknown): Uint8Array<ArrayBuffer> | null {
	if (data instanceof ArrayBuffer) return new Uint8Array(data);
	return data instanceof Uint8Array ? new Uint8Array(data) : null;
}

/** Only the API's own error body counts: a proxy's 401 or 410 page must not sign out or reset. */
function toRequestError({ status, data }: AxiosResponse<unknown>): RequestError {
	try {
		const bytes = toBytes(data);
		const body: unknown = bytes ? JSON.parse(new TextDecoder().decode(bytes)) : data;
		const { error } = errorResponseSchema.parse(body);
		return new RequestError(error.code, error);
	} catch {
		if (status === 413) return new RequestError('too_large');
		return new RequestError(status >= 500 ? 'unavailable' : 'invalid_response');
	}
}

/** `onUnauthorized` receives each token that the server refuses with a 401. */
export function createApiClient(
	getCredentials: () => ApiCredentials,
	onUnauthorized?: (token: string) => void,
): ApiClient {
	async function fetchResponse(request: ApiRequest, responseType: ResponseType) {
		const { serverUrl, token: sessionToken } = getCredentials();
		if (!serverUrl) throw new RequestError('no_server');
		if (!request.isAnonymous && !sessionToken) throw new RequestError('unauthorized');
		const token = request.isAnonymous ? null : sessionToken;
		const response = await sendHttpRequest({ serverUrl, token }, request, responseType);
		if (response.status >= 200 && response.status < 300) return response;
		const error = toRequestError(response);
		if (token && error.code === 'unauthorized') onUnauthorized?.(token);
		throw error;
	}

	return {
		async requestJson(request, schema) {
			const result = schema.safeParse((await fetchResponse(request, 'json')).data);
			if (!result.success) throw new RequestError('invalid_response');
			return result.data;
		},
		async requestBytes(request) {
			const { data, headers } = await fetchResponse(request, 'arraybuffer');
			const getHeader = (name: string) => (headers[name] ? String(headers[name]) : null);
			const bytes = toBytes(data);
			if (!bytes || getHeader('content-type')?.startsWith('text/html'))
				throw new RequestError('invalid_response');
			return { bytes, getHeader };
		},
		async sendRequest(request) {
			const { status } = await fetchResponse(request, 'json');
			if (status !== 204) throw new RequestError('invalid_response');
		},
	};
}
