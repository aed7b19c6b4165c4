import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

function decodeBytes(text: string, encoding: string): string {
    if (/^b/i.test(encoding)) return Buffer.from(text, 'base64').toString();
    if (!/^q/i.test(encoding)) return text;
    const bytes = text
        .replace(/=\r\n/g, '')
        .replace(/=([\dA-F]{2})/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
    return Buffer.from(bytes, 'latin1').toString();
}

/** A real SMTP server on loopback. `failWith` makes it answer every recipient with that code. */
export async function startMailServer() {
    const inbox = { url: '', letters: [], failWith: 0 };
    const server = new SMTPServer({
        authOptional: true,
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        onRcptTo: (_address, _session, done) =>
            done(inbox.failWith ? Object.assign(new Error('Refused'), { responseCode: inbox.failWith }) : null),
        async onData(stream, { envelope }, done) {
            const [head, ...body] = Buffer.concat(await stream.toArray())
                .toString()
                .split('\r\n\r\n');
            const encoding = /^Content-Transfer-Encoding: (.*)$/m.exec(head)?.[1] ?? '';
            const text = decodeBytes(body.join('\r\n\r\n'), encoding);
            inbox.letters.push({ to: envelope.rcptTo.map(({ address }) => address), head, text });
            done();
        },
    });
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    onTestFinished(() => new Promise((resolve) => server.close(resolve)));
    inbox.url = `smtp://127.0.0.1:${server.server.address().port}`;
    return inbox;
}
