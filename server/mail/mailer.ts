import { SECOND } from '@/server/time';

export type Letter = { subject: string; text: string };

export type Mailer = {
    /** Two sendings with one `id` carry one Message-ID, which mail programs show once. */
    send(to: string, letter: Letter, id?: string): Promise<void>;
};

export async function createMailer(smtpUrl: string, domain: string, from?: string): Promise<Mailer> {
    const { createTransport } = await import('nodemailer');
    // Shorter than the app's own timeout, so that it hears `mail_failed` and not silence.
    const timeouts = { connectionTimeout: 5 * SECOND, greetingTimeout: 5 * SECOND, socketTimeout: 10 * SECOND };
    const transport = createTransport({ url: smtpUrl, ...timeouts });
    return {
        async send(to, letter, id) {
            await transport.sendMail({
                ...letter,
                from: from ?? { name: 'School Walk', address: `no-reply@${domain}` },
                to: { name: '', address: to },
                messageId: id && `<${id}@${domain}>`,
                headers: { 'Auto-Submitted': 'auto-generated' },
            });
        },
    };
}

/** The mail server will never take this address, so trying again is pointless. */
export function isUndeliverable(error: unknown): boolean {
    const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
    return command === 'RCPT TO' && responseCode >= 500;
}
