import type { ReactElement } from 'react';

import { dayLabel } from '@/components/board/dayLabel';
import StatusPill from '@/components/board/StatusPill';
import { useContactsView } from '@/components/contacts/contactsView';
import FamilyContacts from '@/components/contacts/FamilyContacts';
import { useVoice } from '@/components/hooks/useVoice';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Divider from '@/components/ui/Divider';
import Inline from '@/components/ui/Inline';
import List from '@/components/ui/List';
import TextField from '@/components/ui/TextField';
import { sortByName } from '@/src/domain/board';
import { plansFor } from '@/src/domain/effectiveStatus';
import { familiesOf, familyMatches } from '@/src/domain/families';
import { useBuses } from '@/src/state/buses';
import type { OpenBus } from '@/src/state/useBus';
import { useWalk } from '@/src/state/walk';
import { useLayout } from '@/src/theme/useLayout';

type Props = { bus: OpenBus; switcher: ReactElement };

export default function BusContacts({ bus: { snapshot }, switcher }: Props): ReactElement {
    const voice = useVoice(snapshot);
    const { t, format, names } = voice;
    const { columns } = useLayout();
    const { walk, today } = useWalk(snapshot);
    const saved = useBuses((buses) => !buses.storageFull);
    const text = useContactsView((state) => state.search);
    const planOf = walk.date < snapshot.from ? null : plansFor(snapshot, walk);

    const described = familiesOf({ ...snapshot, children: sortByName(snapshot.children, format.compare) })
        .filter((family) => familyMatches(family, text))
        .map((family) => {
            const { children, guardians } = family;
            const people =
                children.length > 0
                    ? children.map(({ id }) => names.child(id))
                    : guardians.map(({ userId }) => names.member(userId));
            return {
                family,
                name: format.list(people),
                riders: children.filter(({ id }) => planOf?.(id).status === 'riding'),
            };
        });
    const families = sortByName(described, format.compare).sort(
        (one, other) => Math.sign(other.riders.length) - Math.sign(one.riders.length),
    );

    return (
        <List
            items={families}
            itemHeight={280}
            columns={Math.min(columns, 2)}
            keyOf={({ family }) => family.key}
            header={
                <>
                    {switcher}
                    <TextField
                        compact
                        inputMode="search"
                        autoCorrect={false}
                        label={t('contacts.search')}
                        field={{ text, setText: (search) => useContactsView.setState({ search }) }}
                    />
                </>
            }
            renderItem={({ family, name, riders }) => (
                <Card role="group" aria-label={name}>
                    <Inline spread>
                        <AppText variant="heading" level={2}>
                            {name}
                        </AppText>
                        {riders.length > 0 && (
                            <StatusPill
                                status="riding"
                                label={
                                    riders.length < family.children.length
                                        ? t('contacts.someRiding', {
                                              names: format.list(riders.map(({ id }) => names.child(id))),
                                          })
                                        : undefined
                                }
                            />
                        )}
                    </Inline>
                    <Divider />
                    <FamilyContacts family={family} voice={voice} />
                </Card>
            )}
            footer={
                <>
                    {families.length === 0 && <AppText centered>{t('common.noMatch')}</AppText>}
                    {planOf && (
                        <AppText variant="small" centered>
                            {t(`contacts.order_${walk.leg}`, { date: dayLabel(walk.date, today, t, format) })}
                        </AppText>
                    )}
                    {saved && (
                        <AppText variant="small" centered>
                            {t('contacts.savedHere')}
                        </AppText>
                    )}
                </>
            }
        />
    );
}
