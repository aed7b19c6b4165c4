import { createAuthenticator } from '@/server/__tests__/support/authenticator';
import { BUS, busOf, editOf, newCode, onDate, weekly } from '@/server/__tests__/support/client';

export async function addPasskey(person, origin: string) {
    const authenticator = createAuthenticator();
    const challenge = await person.post('/auth/passkeys/register/options');
    const passkey = await person.post('/auth/passkeys/register/verify', authenticator.create(challenge, origin));
    return { ...authenticator, passkey };
}

/** A bus with one of everything, all of it the guardian's, and one caller of each kind. */
export async function buildScene(world) {
    const [organizer, guardian, member, removed, outsider, partner] = await world.people(
        ...['Olga', 'Gwendolyn', 'Max', 'Rita', 'Otto', 'Paul'],
    );
    const bus = await busOf(organizer, [guardian, member, removed, partner]);
    await organizer.delete(`${bus.path}/members/${removed.id}`);

    const code = newCode();
    const invite = await organizer.post(`${bus.path}/invites`, { code });
    const child = await bus.addChild(guardian);
    await guardian.put(`/children/${child.id}/guardians/${partner.id}`);
    await bus.set(guardian, child, 'riding', weekly([1, 2, 3, 4, 5], '2027-01-11'));
    await bus.set(guardian, child, 'sick', onDate('2027-01-13'), { note: 'Back soon' });
    const holiday = await organizer.post(`${bus.path}/holidays`, { startDate: '2027-02-15', label: 'Half term' });
    const message = await guardian.post(`${bus.path}/messages`, { body: 'Hello' });
    const contact = await bus.share(guardian, '+12025550143');
    const { passkey } = await addPasskey(guardian, world.server.context.publicUrl);
    await guardian.put('/push-tokens', { token: 'device-1', platform: 'ios' });

    const ids = {
        busId: bus.id,
        childId: child.id,
        userId: partner.id,
        inviteId: invite.id,
        holidayId: holiday.id,
        messageId: message.id,
        contactId: contact.id,
        passkeyId: passkey.id,
    };
    const passkeyAnswer = { challengeId: bus.id, response: { id: 'abc' } };
    const contactBody = { name: 'Jo', relation: 'Aunt', phone: '202 555 0188', region: 'US', position: 0 };
    const bodies = {
        'POST /auth/otp/request': { email: 'new@example.org', locale: 'en' },
        'POST /auth/otp/verify': { email: 'other@example.org', code: '123456', locale: 'en' },
        'POST /auth/passkeys/register/verify': passkeyAnswer,
        'POST /auth/passkeys/assert/verify': passkeyAnswer,
        'PATCH /account': { displayName: 'New', locale: 'es', appearance: 'dark', notifications: { messages: false } },
        'POST /buses': BUS,
        'PATCH /buses/:busId': BUS,
        'POST /buses/join': { code },
        'POST /buses/:busId/invites': { code: newCode() },
        'PATCH /buses/:busId/members/:userId': { role: 'organizer' },
        'POST /buses/:busId/children': { name: 'Ada' },
        'PATCH /children/:childId': { name: 'Ada' },
        'POST /buses/:busId/edits': editOf(child, 'riding', weekly([2], '2027-01-12', '2027-03-01'), {
            note: 'n',
            ageMs: 1,
        }),
        'POST /buses/:busId/holidays': { startDate: '2027-03-01', endDate: '2027-03-02', label: 'Break' },
        'POST /buses/:busId/messages': { body: 'Hi', id: null },
        'POST /contacts': contactBody,
        'PATCH /contacts/:contactId': contactBody,
        'PUT /push-tokens': { token: 'device-2', platform: 'web' },
        'DELETE /push-tokens': { token: 'device-1', platform: 'ios' },
    };
    const pathOf = (url: string, overrides = {}) => url.replace(/:(\w+)/g, (_, name) => overrides[name] ?? ids[name]);
    const callers = { signedOut: world.anyone, outsider, removed, member, guardian, organizer };
    return { ...callers, callers, partner, bus, child, contact, bodies, pathOf };
}
