import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { busOf, expectRefusal, onDate } from '@/server/__tests__/support/client';
import { START, startWorld } from '@/server/__tests__/support/world';
import { DAY } from '@/server/time';

async function setUp() {
    const world = await startWorld();
    const [pat, sam, kim] = await world.people('Pat', 'Sam', 'Kim');
    const bus = await busOf(pat, [sam, kim]);
    const thread = `${bus.path}/messages`;
    return { world, pat, sam, kim, bus, thread, say: (author, body, id?) => author.post(thread, { body, id }) };
}

describe('the thread', () => {
    test('pages back in order, also when every post has one timestamp', async () => {
        const { pat, thread, say } = await setUp();
        const bodies = Array.from({ length: 60 }, (_, index) => `Post ${index}`);
        for (const body of bodies) await say(pat, body);
        const latest = await pat.get(thread);
        const earlier = await pat.get(`${thread}?before=${latest.messages[0].id}`);
        expect([latest.messages.length, latest.hasMore, earlier.hasMore]).toEqual([50, true, false]);
        expect([...earlier.messages, ...latest.messages].map(({ body }) => body)).toEqual(['', '', ...bodies]);
        await expectRefusal(pat.send('GET', `${thread}?before=${randomUUID()}`), 404, 'not_found', { field: 'before' });
    });

    test('takes a retried post once, and nobody else’s id', async () => {
        const { pat, sam, bus, thread, say } = await setUp();
        const id = randomUUID();
        const first = await say(pat, 'Line one\r\nLine two', id);
        expect(first).toMatchObject({ id, kind: 'text', body: 'Line one\nLine two', authorId: pat.id, data: null });
        expect(await say(pat, 'Line one\r\nLine two', id.toUpperCase())).toEqual(first);
        await expectRefusal(sam.send('POST', thread, { body: 'Mine', id }), 409, 'id_taken');
        await expectRefusal(sam.send('POST', thread, { body: 'x'.repeat(1001) }), 400, 'too_long', { max: 1000 });
        expect((await bus.messages()).filter(({ kind }) => kind === 'text')).toEqual([first]);
    });

    test('erases a deleted post, and keeps entries from being deleted', async () => {
        const { world, sam, bus, thread, say } = await setUp();
        const { id } = await say(sam, 'Regrettable');
        await sam.delete(`${thread}/${id}`);
        await sam.delete(`${thread}/${id}`);
        const [joined, , deleted] = await bus.messages();
        expect(deleted).toMatchObject({ id, body: '', deletedAt: START });
        expect(JSON.stringify(await world.dump())).not.toContain('Regrettable');
        await expectRefusal(sam.send('DELETE', `${thread}/${joined.id}`), 403, 'not_yours');
    });

    test('counts as unread what others wrote since it was read, and did not delete', async () => {
        const { pat, sam, kim, thread, say } = await setUp();
        const unread = async (reader) => (await reader.get('/buses')).buses[0].unread;
        expect(await unread(kim)).toBe(0);
        await pat.post(`${thread}/read`);
        await say(pat, 'Own');
        await say(sam, 'One');
        await sam.delete(`${thread}/${(await say(sam, 'Two')).id}`);
        expect(await unread(pat)).toBe(1);
        await pat.post(`${thread}/read`);
        expect(await unread(pat)).toBe(0);
    });
});

describe('notifications', () => {
    test('reach the other members who want that kind, in order, without text, for seven days', async () => {
        const { world, pat, sam, kim, bus, say } = await setUp();
        const inbox = async (reader) => (await reader.get('/notifications')).notifications;
        await kim.patch('/account', { notifications: { messages: false } });
        const mo = await bus.addChild(pat);
        const post = await say(pat, 'Secret words');
        await bus.set(pat, mo, 'sick', onDate('2027-01-12'), { note: 'Secret note' });
        await kim.patch('/account', { notifications: { messages: true, changes: false } });
        await bus.set(pat, mo, 'sick', onDate('2027-01-13'));

        expect(await inbox(pat)).toEqual([]);
        expect(await inbox(kim)).toMatchObject([{ kind: 'change' }]);
        expect(await inbox(sam)).toMatchObject([
            { kind: 'message', payload: { busId: bus.id, messageId: post.id }, createdAt: START },
            { kind: 'change' },
            { kind: 'change' },
        ]);
        expect(JSON.stringify((await world.dump()).notifications)).not.toContain('Secret');
        world.pass(7 * DAY + 1);
        expect(await inbox(sam)).toEqual([]);
    });

    test('a device belongs to whoever registered it last, and only they can forget it', async () => {
        const { world, pat, sam } = await setUp();
        const device = { token: 'device-1', platform: 'android' };
        await pat.put('/push-tokens', device);
        await sam.put('/push-tokens', device);
        await pat.delete('/push-tokens', device);
        expect((await world.dump()).push_tokens).toEqual([{ ...device, userId: sam.id, updatedAt: START }]);
        await sam.delete('/push-tokens', { token: device.token });
        expect((await world.dump()).push_tokens).toEqual([]);
    });
});
