import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import PhoneNumber from '@/components/contacts/PhoneNumber';
import ShareSwitch from '@/components/contacts/ShareSwitch';
import { useAction } from '@/components/hooks/useAction';
import { useConfirmation } from '@/components/hooks/useConfirmation';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Divider from '@/components/ui/Divider';
import FailureBanner from '@/components/ui/FailureBanner';
import IconButton from '@/components/ui/IconButton';
import Inline from '@/components/ui/Inline';
import type { OwnContact } from '@/src/domain/types';
import { useBuses } from '@/src/state/buses';
import { useOffline } from '@/src/state/connection';
import { moveContact, removeContact } from '@/src/state/contacts';
import type { OpenBus } from '@/src/state/useBus';

type Props = { contact: OwnContact; all: OwnContact[]; bus?: OpenBus; onEdit: () => void };

export default function OwnContactCard({ contact, all, bus, onEdit }: Props): ReactElement {
    const { t } = useTranslation();
    const offline = useOffline();
    const list = useBuses((buses) => buses.list);
    const [confirm, confirmation] = useConfirmation();
    const move = useAction((position: number) => moveContact(contact.id, position));
    const { id, name, relation, phone, extension, sharedBusIds } = contact;
    const index = all.indexOf(contact);
    const buses = [...(bus ? [bus.snapshot.bus] : []), ...(list ?? []).filter((other) => other.id !== bus?.id)];

    const askToDelete = (): void =>
        confirm({
            title: t('contacts.deleteTitle', { name }),
            lines: [t('contacts.deleteText'), sharedBusIds.length > 0 && t('contacts.offlineCopies')],
            confirmLabel: t('common.delete'),
            onConfirm: () => removeContact(id),
        });

    return (
        <Card role="group" aria-label={name}>
            <View>
                <AppText variant="capitals">
                    {t(sharedBusIds.length > 0 ? 'contacts.placeShared' : 'contacts.placePrivate', {
                        place: index + 1,
                    })}
                </AppText>
                <AppText variant="label" level={2}>
                    {name}
                </AppText>
                <AppText variant="small">{relation}</AppText>
                <PhoneNumber phone={phone} extension={extension} />
            </View>
            <Inline>
                <IconButton
                    icon="edit-2"
                    label={t('contacts.editName', { name })}
                    disabled={offline}
                    onPress={onEdit}
                />
                <IconButton
                    icon="trash-2"
                    label={t('contacts.deleteName', { name })}
                    disabled={offline}
                    onPress={askToDelete}
                />
                {all.length > 1 && (
                    <>
                        <IconButton
                            icon="arrow-up"
                            label={t('contacts.earlier', { name })}
                            disabled={offline || index === 0}
                            onPress={() => move.run(index - 1)}
                        />
                        <IconButton
                            icon="arrow-down"
                            label={t('contacts.later', { name })}
                            disabled={offline || index === all.length - 1}
                            onPress={() => move.run(index + 1)}
                        />
                    </>
                )}
            </Inline>
            <FailureBanner failure={move.failure} onRetry={move.retry} />
            {buses.length > 0 && <Divider />}
            {buses.map((each) => (
                <ShareSwitch key={each.id} contact={contact} bus={each} />
            ))}
            {confirmation}
        </Card>
    );
}
