import { EventEmitter } from 'node:events';
import { request, type ClientRequest } from 'node:http';

import { server } from './server';

/** The address that the app is built for. It leads to the test's server and nowhere else. */
export const ORIGIN = 'https://walk.example.org';

const events = new EventEmitter().setMaxListeners(0);
const calls = new Map<number, ClientRequest>();
let lastId = 0;
let connected = true;

export function setSignal(on: boolean) {
    connected = on;
    if (!on) for (const call of calls.values()) call.destroy(new Error('No signal'));
}

/** The native half of React Native's XMLHttpRequest, over real HTTP. */
export const networking = {
    addListener(name: string, listener) {
        events.on(name, listener);
        return { remove: () => events.off(name, listener) };
    },
    sendRequest(method, _name, url, headers, body, _type, _incremental, _timeout, onCreated) {
        const id = ++lastId;
        const finish = (error?: string) => calls.delete(id) && events.emit('didCompleteNetworkResponse', [id, error]);
        onCreated(id);
        if (!connected || !url.startsWith(`${ORIGIN}/`)) {
            return void setImmediate(() => events.emit('didCompleteNetworkResponse', [id, 'No signal']));
        }
        const sized = { ...headers, 'content-length': Buffer.byteLength(body ?? '') };
        const call = request(server.url + url.slice(ORIGIN.length), { method, headers: sized, agent: false });
        calls.set(id, call);
        call.on('error', (error) => finish(error.message));
        call.on('response', (response) =>
            response.toArray().then(
                (chunks) => {
                    events.emit('didReceiveNetworkResponse', [id, response.statusCode, response.headers, url]);
                    events.emit('didReceiveNetworkData', [id, Buffer.concat(chunks).toString()]);
                    finish();
                },
                (error) => finish(error.message),
            ),
        );
        call.end(body ?? undefined);
    },
    abortRequest(id: number) {
        const call = calls.get(id);
        calls.delete(id);
        call?.destroy();
    },
};
