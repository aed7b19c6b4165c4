import { AxiosError, CanceledError, getAdapter } from 'axios';

const http = getAdapter('http');

/** Storage and stores answer within microtasks, so after this every device is waiting on the network or a timer. */
export const quiet = () => new Promise((resolve) => setImmediate(resolve));

export const isEdit = (call) => call.name.endsWith('/edits');
export const isSnapshot = (call) => call.name.endsWith('/snapshot');

/** Holds each request of the real client until the test moves it, so that a seed gives the same run every time. */
export function createNetwork(world) {
    const calls = new Set();

    const adapterFor = (app) => (config) =>
        new Promise((resolve, reject) => {
            if (config.signal?.aborted) return reject(new CanceledError());
            const cancel = () => end(() => reject(new CanceledError()));
            const end = (finish) => {
                config.signal?.removeEventListener('abort', cancel);
                if (calls.delete(call) && app.running) finish();
            };
            const call = {
                app,
                config,
                name: `${config.method.toUpperCase()} ${config.url}`,
                reply: undefined,
                /** Takes the request to the real server, and keeps the reply back. A held request stays held. */
                async reach() {
                    const { wait, ...params } = config.params ?? {};
                    const request = { baseURL: world.url, proxy: false, signal: undefined, validateStatus: null };
                    const reply = await http({ ...config, ...request, params });
                    if (!wait || reply.status !== 304) call.reply ??= reply;
                },
                answer({ status, data = '', headers = {} } = call.reply) {
                    const response = { status, data, headers, config };
                    const refuse = () => reject(new AxiosError('Refused', undefined, config, {}, response));
                    end(config.validateStatus(status) ? () => resolve(response) : refuse);
                },
                drop: () => end(() => reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config))),
            };
            config.signal?.addEventListener('abort', cancel);
            calls.add(call);
        });

    async function carry(call) {
        const { device, running } = call.app;
        if (!running || device.offline) return call.drop();
        const forged = device.intercept?.(call);
        if (!forged && !call.reply) await call.reach();
        if (forged || call.reply) call.answer(forged || call.reply);
    }

    /** Carries requests and replies until only held ones, and those that are `stuck`, are left. */
    async function flush(stuck = (_call) => false) {
        for (let rounds = 0, moved = true; moved; rounds += 1) {
            if (rounds > 100) throw new Error('The devices never stop asking');
            moved = false;
            await quiet();
            for (const call of [...calls].filter((call) => !stuck(call))) {
                await carry(call);
                await quiet();
                moved ||= !calls.has(call);
            }
        }
    }

    return {
        adapterFor,
        flush,
        pending: (matches = (_call) => true) => [...calls].filter(matches),
        /** The result of an action that needs the network. */
        async run(action, stuck?) {
            await Promise.allSettled([action, flush(stuck)]);
            return action;
        },
    };
}
