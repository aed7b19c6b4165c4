import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';

import { isoCBOR } from '@simplewebauthn/server/helpers';

const PRESENT_AND_VERIFIED = 0x05;
const HAS_CREDENTIAL = 0x40;

const encode = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64url');
const sha256 = (data) => hash('sha256', data, 'buffer');

/** One P-256 passkey in software, laid out as the WebAuthn specification says. */
export function createAuthenticator() {
    const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const id = randomBytes(16);
    let counter = 0;

    const clientData = (type, challenge, origin) => Buffer.from(JSON.stringify({ type, challenge, origin }));
    const header = (rpId, flags) => Buffer.concat([sha256(rpId), Buffer.from([flags, 0, 0, 0, ++counter])]);
    const credential = (response) => ({ id: encode(id), rawId: encode(id), type: 'public-key', response });

    return {
        create({ challengeId, options }, origin: string) {
            const { x, y } = publicKey.export({ format: 'jwk' });
            const point = [x, y].map((coordinate) => new Uint8Array(Buffer.from(coordinate, 'base64url')));
            const coseKey = new Map([
                [1, 2],
                [3, -7],
                [-1, 1],
                [-2, point[0]],
                [-3, point[1]],
            ]);
            const authData = Buffer.concat([
                header(options.rp.id, PRESENT_AND_VERIFIED | HAS_CREDENTIAL),
                Buffer.alloc(16),
                Buffer.from([0, id.length]),
                id,
                isoCBOR.encode(coseKey),
            ]);
            const attestation = new Map([
                ['fmt', 'none'],
                ['attStmt', new Map()],
                ['authData', new Uint8Array(authData)],
            ]);
            const response = credential({
                clientDataJSON: encode(clientData('webauthn.create', options.challenge, origin)),
                attestationObject: encode(isoCBOR.encode(attestation)),
            });
            return { challengeId, response };
        },
        get({ challengeId, options }, origin: string) {
            const client = clientData('webauthn.get', options.challenge, origin);
            const authData = header(options.rpId, PRESENT_AND_VERIFIED);
            const response = credential({
                clientDataJSON: encode(client),
                authenticatorData: encode(authData),
                signature: encode(sign('sha256', Buffer.concat([authData, sha256(client)]), privateKey)),
            });
            return { challengeId, response };
        },
    };
}

export async function addPasskey(person, origin: string) {
    const authenticator = createAuthenticator();
    const challenge = await person.post('/auth/passkeys/register/options');
    const passkey = await person.post('/auth/passkeys/register/verify', authenticator.create(challenge, origin));
    return { ...authenticator, passkey };
}
