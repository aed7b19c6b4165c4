import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ContactForm, { type ContactDraft } from '@/components/contacts/ContactForm';
import OwnContactCard from '@/components/contacts/OwnContactCard';
import { usePhoneRules } from '@/components/contacts/usePhoneRules';
import AppText from '@/components/ui/AppText';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import List from '@/components/ui/List';
import Loading from '@/components/ui/Loading';
import { foldText } from '@/src/domain/text';
import { useOffline } from '@/src/state/connection';
import { refreshContacts, useOwnContacts } from '@/src/state/contacts';
import { useSession } from '@/src/state/session';
import type { OpenBus } from '@/src/state/useBus';

/** Settings opens it with no bus, so that contacts can be deleted after leaving the last one. */
type Props = { bus?: OpenBus; switcher?: ReactElement };

export default function MyContacts({ bus, switcher }: Props): ReactElement {
    const { t } = useTranslation();
    const { contacts, failure } = useOwnContacts();
    const offline = useOffline();
    const myName = useSession((session) => session.user?.displayName ?? '');
    const [draft, setDraft] = useState<ContactDraft | null>(null);

    // Loaded now, so that the form opens ready.
    usePhoneRules();

    // A change made on another device shows up as a new revision.
    const revision = bus?.snapshot.revision;
    useEffect(() => void refreshContacts(), [revision]);

    const addButtons = (
        <>
            <Button
                icon="plus"
                label={t('contacts.add')}
                disabled={offline}
                onPress={() => setDraft({ name: '', relation: '' })}
            />
            {!contacts?.some(({ name }) => foldText(name) === foldText(myName)) && (
                <Button
                    tone="plain"
                    icon="user"
                    label={t('contacts.addMyself')}
                    disabled={offline}
                    onPress={() => setDraft({ name: myName, relation: t('relations.parent') })}
                />
            )}
        </>
    );

    return (
        <>
            <List
                items={contacts ?? []}
                keyOf={({ id }) => id}
                header={
                    <>
                        {switcher}
                        {offline && <Banner icon="wifi-off" text={t('contacts.offline')} />}
                        {!contacts && <Loading failure={failure} onRetry={refreshContacts} />}
                        {contacts?.length === 0 && (
                            <EmptyState icon="phone" title={t('contacts.emptyTitle')} text={t('contacts.emptyText')}>
                                {addButtons}
                            </EmptyState>
                        )}
                        {contacts?.length ? <AppText variant="small">{t('contacts.howItWorks')}</AppText> : null}
                    </>
                }
                renderItem={(contact) => (
                    <OwnContactCard contact={contact} all={contacts ?? []} bus={bus} onEdit={() => setDraft(contact)} />
                )}
                footer={contacts?.length ? addButtons : undefined}
            />
            {draft && <ContactForm draft={draft} onClose={() => setDraft(null)} />}
        </>
    );
}
