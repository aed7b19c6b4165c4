import { randomUUID } from 'node:crypto';

import type { AuthenticationResponseJSON, RegistrationResponseJSON } from '@simplewebauthn/server';

import { getUser } from '@/server/account/users';
import { startSession } from '@/server/auth/sessions';
import type { Context } from '@/server/context';
import type { Db, Tables } from '@/server/db/tables';
import { CHALLENGES_PER_NETWORK, spend } from '@/server/limits/attempts';
import { passkeyOrigins } from '@/server/passkeys/association';
import { Refusal } from '@/server/refusal';
import { MINUTE, timestamp } from '@/server/time';
import type { PasskeyAnswer } from '@/src/domain/schemas';
import type { SignIn } from '@/src/domain/types';

const CHALLENGE_LIFE_MS = 5 * MINUTE;

type Challenge = { challengeId: string; options: object };
type PasskeyRow = Tables['passkeys'];

// Loaded on first use: its certificate parsers would otherwise lengthen every start.
const webAuthn = () => import('@simplewebauthn/server');

function fail(): never {
    throw new Refusal('passkey_failed');
}

function relyingPartyId({ publicUrl }: Context): string {
    return new URL(publicUrl).hostname;
}

export function passkeysOf(db: Db, userId: string): Promise<PasskeyRow[]> {
    return db.selectFrom('passkeys').selectAll().where('userId', '=', userId).orderBy('createdAt').execute();
}

function issueChallenge(
    { store, keyedHash }: Context,
    options: { challenge: string },
    userId: string | null,
    network: string,
): Promise<Challenge> {
    return store.write(async (write) => {
        await spend(write, CHALLENGES_PER_NETWORK, keyedHash('network', network));
        const id = randomUUID();
        const expiresAt = timestamp(write.now + CHALLENGE_LIFE_MS);
        await write.db
            .insertInto('passkey_challenges')
            .values({ id, challenge: options.challenge, userId, expiresAt })
            .execute();
        return { challengeId: id, options };
    });
}

/** Uses the challenge up, whether or not the answer turns out right, and says what the answer must hold. */
async function expectationsFor(context: Context, challengeId: string, userId: string | null) {
    const issued = await context.store.db
        .deleteFrom('passkey_challenges')
        .where('id', '=', challengeId)
        .returningAll()
        .executeTakeFirst();
    if (!issued || issued.userId !== userId || issued.expiresAt <= timestamp(context.clock())) fail();
    return {
        expectedChallenge: issued.challenge,
        expectedOrigin: passkeyOrigins(context),
        expectedRPID: relyingPartyId(context),
    };
}

export async function startRegistration(context: Context, userId: string, network: string): Promise<Challenge> {
    const { db } = context.store;
    const user = await getUser(db, userId);
    const { generateRegistrationOptions } = await webAuthn();
    const options = await generateRegistrationOptions({
        rpName: 'School Walk',
        rpID: relyingPartyId(context),
        userID: new TextEncoder().encode(user.authId),
        userName: user.email,
        userDisplayName: user.displayName ?? user.email,
        excludeCredentials: (await passkeysOf(db, userId)).map(({ credentialId }) => ({ id: credentialId })),
        authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    });
    return issueChallenge(context, options, userId, network);
}

export async function finishRegistration(context: Context, userId: string, answer: PasskeyAnswer): Promise<PasskeyRow> {
    const { verifyRegistrationResponse } = await webAuthn();
    const { registrationInfo } = await verifyRegistrationResponse({
        ...(await expectationsFor(context, answer.challengeId, userId)),
        response: answer.response as unknown as RegistrationResponseJSON,
    }).catch(fail);
    const { credential } = registrationInfo ?? fail();
    const saved = await context.store.db
        .insertInto('passkeys')
        .values({
            id: randomUUID(),
            userId,
            credentialId: credential.id,
            publicKey: Buffer.from(credential.publicKey).toString('base64url'),
            counter: String(credential.counter),
            createdAt: timestamp(context.clock()),
        })
        .onConflict((conflict) => conflict.doNothing())
        .returningAll()
        .executeTakeFirst();
    return saved ?? fail();
}

export async function startAssertion(context: Context, network: string): Promise<Challenge> {
    const { generateAuthenticationOptions } = await webAuthn();
    const options = await generateAuthenticationOptions({
        rpID: relyingPartyId(context),
        userVerification: 'required',
    });
    return issueChallenge(context, options, null, network);
}

export async function finishAssertion(context: Context, answer: PasskeyAnswer): Promise<SignIn> {
    const { store } = context;
    const expectations = await expectationsFor(context, answer.challengeId, null);
    const passkey = await store.db
        .selectFrom('passkeys')
        .selectAll()
        .where('credentialId', '=', answer.response.id)
        .executeTakeFirst();
    if (!passkey) fail();

    const { verifyAuthenticationResponse } = await webAuthn();
    const { verified, authenticationInfo } = await verifyAuthenticationResponse({
        ...expectations,
        response: answer.response as unknown as AuthenticationResponseJSON,
        credential: {
            id: passkey.credentialId,
            publicKey: new Uint8Array(Buffer.from(passkey.publicKey, 'base64url')),
            counter: Number(passkey.counter),
        },
    }).catch(fail);
    if (!verified) fail();

    return store.write(async (write) => {
        await write.lock('user', passkey.userId);
        const { numUpdatedRows } = await write.db
            .updateTable('passkeys')
            .set({ counter: String(authenticationInfo.newCounter), lastUsedAt: write.at })
            .where('id', '=', passkey.id)
            .executeTakeFirst();
        if (!numUpdatedRows) fail();
        const user = await getUser(write.db, passkey.userId);
        return { token: await startSession(write, user.id), isNew: false, user };
    });
}
