import { randomInt } from 'node:crypto';

import { createUser, findUser } from '@/server/account/users';
import { startSession } from '@/server/auth/sessions';
import type { Context } from '@/server/context';
import type { Write } from '@/server/db/store';
import {
    CODES_PER_ADDRESS,
    CODES_PER_NETWORK,
    countFailure,
    forgetFailures,
    refuseIfLockedOut,
    spend,
    WRONG_CODES,
} from '@/server/limits/attempts';
import { logFailure } from '@/server/log';
import { signInLetter } from '@/server/mail/letters';
import { accepted, Refusal } from '@/server/refusal';
import { MINUTE, timestamp } from '@/server/time';
import { SIGN_IN_CODE_LENGTH } from '@/src/domain/codes';
import { DEFAULT_LOCALE, type Locale } from '@/src/domain/locales';
import { refuse, type Checked } from '@/src/domain/problems';
import type { SignIn } from '@/src/domain/types';

const CODE_LIFE_MS = 10 * MINUTE;

type Applicant = { email: string; locale?: Locale | null };

export function deliveryOf({ mailer }: Context): 'mail' | 'console' {
    return mailer ? 'mail' : 'console';
}

/** Codes and limits are filed under a hash, so an address is stored nowhere but in its account. */
export async function lockAddress({ keyedHash }: Context, write: Write, email: string): Promise<string> {
    const addressHash = keyedHash('address', email);
    await write.lock('address', addressHash);
    return addressHash;
}

export async function dropCode({ db }: Write, addressHash: string): Promise<void> {
    await db.deleteFrom('sign_in_codes').where('addressHash', '=', addressHash).execute();
}

export async function sendCode(context: Context, { email, locale }: Applicant, network: string): Promise<void> {
    const { store, keyedHash, mailer, output } = context;
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');

    await store.write(async (write) => {
        const addressHash = await lockAddress(context, write, email);
        await spend(write, CODES_PER_ADDRESS, addressHash);
        await spend(write, CODES_PER_NETWORK, keyedHash('network', network));
        await dropCode(write, addressHash);
        const expiresAt = timestamp(write.now + CODE_LIFE_MS);
        await write.db
            .insertInto('sign_in_codes')
            .values({ addressHash, codeHash: keyedHash('code', email, code), expiresAt })
            .execute();
    });

    if (!mailer) return output.log(`Sign-in code for ${email}: ${code}`);
    const language = locale ?? (await findUser(store.db, 'email', email))?.locale ?? DEFAULT_LOCALE;
    try {
        await mailer.send(email, await signInLetter(language, code));
    } catch (error) {
        logFailure(output, 'Mailing a sign-in code', error);
        throw new Refusal('mail_failed');
    }
}

export async function signInWithCode(context: Context, { email, locale }: Applicant, code: string): Promise<SignIn> {
    const result = await context.store.write(async (write): Promise<Checked<SignIn>> => {
        const addressHash = await lockAddress(context, write, email);
        await refuseIfLockedOut(write, WRONG_CODES, addressHash);
        const match = await write.db
            .selectFrom('sign_in_codes')
            .select('expiresAt')
            .where('addressHash', '=', addressHash)
            .where('codeHash', '=', context.keyedHash('code', email, code))
            .executeTakeFirst();
        if (!match) {
            await countFailure(write, WRONG_CODES, addressHash);
            return refuse('wrong_code', { field: 'code' });
        }
        if (match.expiresAt <= write.at) return refuse('expired_code', { field: 'code' });

        await dropCode(write, addressHash);
        await forgetFailures(write, WRONG_CODES, addressHash);
        const known = await findUser(write.db, 'email', email);
        const user = known ?? (await createUser(write, email, locale ?? DEFAULT_LOCALE));
        return { value: { token: await startSession(write, user.id), isNew: !known, user } };
    });
    return accepted(result);
}
