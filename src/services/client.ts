import { create, isAxiosError, isCancel, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { PROBLEM_CODES } from '@/src/domain/problems';
import { apiOrigin } from '@/src/services/device/apiOrigin';
import { FailureError, type Failure } from '@/src/services/failure';

export const TIMEOUT_MS = 15_000;
const GATEWAY_STATUSES = [502, 503, 504];
const RULE_STATUSES = [400, 409];

/** The body of a request that creates something, and is safe to send twice. */
export type Repeatable<Details> = Details & { requestId?: string };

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
    if (!response) return { code: 'unreachable' };
    const { status } = response;
    const { error, message, field, max, kept } = response.data ?? {};
    const inApiForm = typeof error === 'string' && typeof message === 'string' && /^[a-z_]+$/.test(error);
    const code = PROBLEM_CODES.find((known) => inApiForm && known === error);

    if (status >= 500 && code === 'mail_failed') return { code };
    if (status >= 500) return { code: !code && GATEWAY_STATUSES.includes(status) ? 'unreachable' : 'server_error' };
    if (code) return { code, field, max, kept };
    // A later server may have rules that this app has no name for.
    return inApiForm && RULE_STATUSES.includes(status) ? { code: 'bad_input', field } : { code: 'unreachable' };
}

function fail(failure: Failure): never {
    hooks.onReachable(failure.code !== 'unreachable');
    // A stray call made while signed out must not undo a sign-in that is under way.
    if (failure.code === 'signed_out' && hooks.token()) hooks.onSignedOut();
    throw new FailureError(failure);
}

/** A portal can answer 200 in JSON too, so a reply that replaces stored data must first look like the API's. */
export function requireGenuine(looksRight: boolean): void {
    if (!looksRight) fail({ code: 'unreachable' });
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
        const { status, data } = response;
        requireGenuine(status === 204 || status === 304 || (typeof data === 'object' && data !== null));
        hooks.onReachable(true);
        return response;
    },
    (error: unknown) => {
        if (isCancel(error) || !isAxiosError(error)) throw error;
        if (isForEarlierSignIn(error.config)) throw new FailureError({ code: 'signed_out' });
        fail(failureFrom(error.response));
    },
);
