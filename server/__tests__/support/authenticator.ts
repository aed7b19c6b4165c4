import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';

import { isoCBOR } from '@simplewebauthn/server/helpers';

const PRESENT_AND_VERIFIED = 0x05;
const HAS_CREDENTIAL = 0x40;

type Challenge = { challengeId: string; options: { challenge: string } };
type Cbor = Parameters<typeof isoCBOR.encode>[0];

const encode = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64url');
const sha256 = (data: string | Buffer) => hash('sha256', data, 'buffer');
const cborMap = (...entries: [string | number, Cbor][]) => isoCBOR.encode(new Map(entries));

/** One P-256 passkey in software, laid out as the WebAuthn specification says. */
export function createAuthenticator() {
    const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const id = randomBytes(16);
    let counter = 0;

    const clientData = (type: string, { options }: Challenge, origin: string) =>
        Buffer.from(JSON.stringify({ type, challenge: options.challenge, origin }));
    const header = (origin: string, flags: number) =>
        Buffer.concat([sha256(new URL(origin).hostname), Buffer.from([flags, 0, 0, 0, ++counter])]);
    const answer = ({ challengeId }: Challenge, response: Record<string, string>) => ({
        challengeId,
        response: { id: encode(id), rawId: encode(id), type: 'public-key', response },
    });

    return {
        create(challenge: Challenge, origin: string) {
            const { x = '', y = '' } = publicKey.export({ format: 'jwk' });
            const bytes = (coordinate: string) => new Uint8Array(Buffer.from(coordinate, 'base64url'));
            const authData = Buffer.concat([
                header(origin, PRESENT_AND_VERIFIED | HAS_CREDENTIAL),
                Buffer.alloc(16),
                Buffer.from([0, id.length]),
                id,
                cborMap([1, 2], [3, -7], [-1, 1], [-2, bytes(x)], [-3, bytes(y)]),
            ]);
            const attestation = cborMap(
                ['fmt', 'none'],
                ['attStmt', new Map()],
                ['authData', new Uint8Array(authData)],
            );
            return answer(challenge, {
                clientDataJSON: encode(clientData('webauthn.create', challenge, origin)),
                attestationObject: encode(attestation),
            });
        },
        /** `askedBy` is the page or app that asks, when it is not the site itself. */
        get(challenge: Challenge, origin: string, askedBy = origin) {
            const client = clientData('webauthn.get', challenge, askedBy);
            const authData = header(origin, PRESENT_AND_VERIFIED);
            return answer(challenge, {
                clientDataJSON: encode(client),
                authenticatorData: encode(authData),
                signature: encode(sign('sha256', Buffer.concat([authData, sha256(client)]), privateKey)),
            });
        },
    };
}
