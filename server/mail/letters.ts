import type { Letter } from '@/server/mail/mailer';
import { DEFAULT_LOCALE, matchLocale } from '@/src/domain/locales';
import type { Walk } from '@/src/domain/schoolDays';
import { createTranslator, loadCatalog } from '@/src/i18n/translator';

const translator = createTranslator();

async function wordsIn(language: string) {
    const locale = matchLocale(language) ?? DEFAULT_LOCALE;
    await loadCatalog(translator, locale);
    return translator.getFixedT(locale);
}

export async function signInLetter(language: string, code: string): Promise<Letter> {
    const t = await wordsIn(language);
    return { subject: t('mail.codeSubject'), text: t('mail.codeBody', { code }) };
}

export async function oneRiderLetter(
    language: string,
    { bus, child, url, date, leg }: Walk & { bus: string; child: string; url: string },
): Promise<Letter> {
    const t = await wordsIn(language);
    const dayFormat = new Intl.DateTimeFormat(language, {
        weekday: 'long',
        day: 'numeric',
        month: 'long',
        timeZone: 'UTC',
    });
    const values = { bus, child, date: dayFormat.format(Date.parse(date)) };
    const paragraphs = [
        t(`mail.oneRiderBody_${leg}`, values),
        t('mail.oneRiderAdvice', { url }),
        `${t('notice.title')} ${t('notice.body')}`,
    ];
    return { subject: t('mail.oneRiderSubject', values), text: paragraphs.join('\n\n') };
}
