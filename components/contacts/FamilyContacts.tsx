import { Fragment, type ReactElement } from 'react';

import ContactRow from '@/components/contacts/ContactRow';
import AppText from '@/components/ui/AppText';
import Divider from '@/components/ui/Divider';
import type { Family } from '@/src/domain/families';
import type { Voice } from '@/src/i18n/sentences';

type Props = { family: Family; voice: Voice };

export default function FamilyContacts({
    family: { contacts, guardians },
    voice: { t, format, names },
}: Props): ReactElement {
    if (contacts.length === 0) {
        return (
            <AppText>
                {t('contacts.noneShared', { names: format.list(guardians.map(({ userId }) => names.member(userId))) })}
            </AppText>
        );
    }
    return (
        <>
            {contacts.map((contact, index) => (
                <Fragment key={contact.id}>
                    {index > 0 && <Divider />}
                    <ContactRow contact={contact} sharedBy={names.member(contact.ownerId)} />
                </Fragment>
            ))}
        </>
    );
}
