import { randomBytes, randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { inviteCodeFrom } from '@/src/domain/codes';

import { TODAY, ZONE } from './dates';
import type { DeviceOptions, OpenDevice } from './device';
import type { Server } from './server';

export const onDay = (date = TODAY) => ({ type: 'date', date });
export const between = (startDate: string, endDate: string) => ({ type: 'range', startDate, endDate });
export const every = (weekdays: number[], startDate = '2027-01-04') => ({
    type: 'routine',
    weekdays,
    startDate,
    endDate: null,
});

/** A signed-up user. The methods set the scene through the API, and `open` hands them a browser. */
export class Person {
    email: string;
    id = '';
    token = '';
    /** The bus that was last created or joined, which the other methods default to. */
    busId: string | undefined;

    constructor(
        public name: string,
        private server: Server,
        private openDevice: OpenDevice,
    ) {
        this.email = `${name.replace(/\W/g, '').toLowerCase()}@example.org`;
    }

    async signIn() {
        await this.call('POST', '/auth/otp/request', { email: this.email });
        const code = await this.server.takeCode(this.email);
        const { token, user } = await this.call('POST', '/auth/otp/verify', { email: this.email, code });
        Object.assign(this, { token, id: user.id });
    }

    /** A device of their own that is signed in, with their bus as the last one opened. */
    async open(path = '/', options: DeviceOptions = {}) {
        const user = await this.call('GET', '/account');
        const stored = { token: this.token, 'saved.user': user, [`saved.${this.id}.current`]: this.busId ?? null };
        return this.openDevice(path, { ...options, stored });
    }

    request(method: string, path: string, body?) {
        return this.server.request(method, path, body, this.token);
    }

    /** Fails the test unless the request succeeds. */
    async call(method: string, path: string, body?) {
        const reply = await this.request(method, path, body);
        if (reply.status >= 300) expect(reply, `${method} ${path}`).toBe('a success');
        return reply.body;
    }

    async createBus(name = 'Elm Street', timeZone = ZONE) {
        const bus = await this.call('POST', '/buses', { name, schoolName: 'Oak Primary', timeZone });
        this.busId = bus.id;
        return bus;
    }

    async invite(busId = this.busId) {
        const code = inviteCodeFrom(randomBytes(8));
        return { ...(await this.call('POST', `/buses/${busId}/invites`, { code })), code };
    }

    async join(organizer: Person) {
        const { code } = await organizer.invite();
        this.busId = (await this.call('POST', '/buses/join', { code })).id;
    }

    remove(member: Person) {
        return this.call('DELETE', `/buses/${this.busId}/members/${member.id}`);
    }

    async addChild(name: string, busId = this.busId) {
        return { ...(await this.call('POST', `/buses/${busId}/children`, { name })), busId };
    }

    link(child, guardian: Person) {
        return this.call('PUT', `/children/${child.id}/guardians/${guardian.id}`);
    }

    setStatus(child, status: string | null, { scope = onDay(), legs = ['AM', 'PM'], note = null } = {}) {
        const edit = { id: randomUUID(), childIds: [child.id], legs, status, scope, note };
        return this.call('POST', `/buses/${child.busId}/edits`, edit);
    }

    addHoliday(label: string, startDate: string, endDate = startDate) {
        return this.call('POST', `/buses/${this.busId}/holidays`, { label, startDate, endDate });
    }

    addContact(name: string, phone: string, relation = 'Grandparent') {
        return this.call('POST', '/contacts', { name, relation, phone, region: 'GB' });
    }

    async shareContact(name: string, phone: string, relation?: string) {
        const { id } = await this.addContact(name, phone, relation);
        return this.call('PUT', `/contacts/${id}/shares/${this.busId}`);
    }

    post(body: string) {
        return this.call('POST', `/buses/${this.busId}/messages`, { body });
    }

    snapshot(busId = this.busId) {
        return this.call('GET', `/buses/${busId}/snapshot`);
    }

    async messages(kind: string) {
        const { messages } = await this.call('GET', `/buses/${this.busId}/messages`);
        return messages.filter((message) => message.kind === kind);
    }
}
