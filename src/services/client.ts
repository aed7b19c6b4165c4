import { create, isAxiosError, isCancel, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { PROBLEM_CODES } from '@/src/domain/problems';
import { apiOrigin } from '@/src/services/device/apiOrigin';
import { FailureError, type Failure } from '@/src/services/failure';

export const TIMEOUT_MS = 15_000;
const GATEWAY_STATUSES = [502, 503, 504];

type Hooks = {
    token: () => string | null;
    onReachable: (reachable: boolean) => void;
    onSignedOut: () => void;
};

let hooks: Hooks = { token: () => null, onReachable: () => undefined, onSignedOut: () => undefined };

export function connectClient(next: Hooks): void {
    hooks = next;
}

export const client = create({ baseURL: apiOrigin, timeout: TIMEOUT_MS });

function authorization(): string | undefined {
    const token = hooks.token();
    return token ? `Bearer ${token}` : undefined;
}

/** A reply to someone who has since signed out must not reach the next user's screens or storage. */
function isForEarlierSignIn(config?: InternalAxiosRequestConfig): boolean {
    return config?.headers.Authorization !== authorization();
}

/** Only a refusal in the API's own words counts as one. Anything else is a proxy or a Wi-Fi portal speaking. */
function failureFrom(response?: AxiosResponse): Failure {
    const { error, field, max, kept } = response?.data ?? {};
    if (!response || typeof error !== 'string') {
        const serverBroke = response && response.status >= 500 && !GATEWAY_STATUSES.includes(response.status);
        return { code: serverBroke ? 'server_error' : 'unreachable' };
    }
    const code = PROBLEM_CODES.find((known) => known === error);
    if (response.status === 401) return { code: 'signed_out' };
    if (response.status >= 500) return { code: code === 'mail_failed' ? code : 'server_error' };
    return { code: code ?? (response.status === 429 ? 'too_many_requests' : 'bad_input'), field, max, kept };
}

function fail(failure: Failure): never {
    hooks.onReachable(failure.code !== 'unreachable');
    if (failure.code === 'signed_out') hooks.onSignedOut();
    throw new FailureError(failure);
}

client.interceptors.request.use(
    (config) => {
        config.headers.Authorization = authorization();
        return config;
    },
    null,
    // The token is taken as the call is made, so that it can't go out under a later sign-in.
    { synchronous: true },
);

client.interceptors.response.use(
    (response) => {
        if (isForEarlierSignIn(response.config)) throw new FailureError({ code: 'signed_out' });
        if (response.data && typeof response.data !== 'object') fail({ code: 'unreachable' });
        hooks.onReachable(true);
        return response;
    },
    (error: unknown) => {
        if (isCancel(error) || !isAxiosError(error)) throw error;
        if (isForEarlierSignIn(error.config)) throw new FailureError({ code: 'signed_out' });
        fail(failureFrom(error.response));
    },
);
