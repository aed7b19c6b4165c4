import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import EmergencyNotice from '@/components/contacts/EmergencyNotice';
import PhoneNumber from '@/components/contacts/PhoneNumber';
import { useCountries } from '@/components/contacts/useCountries';
import { usePhoneRules, type PhoneRules } from '@/components/contacts/usePhoneRules';
import { useAction } from '@/components/hooks/useAction';
import { useCreateOnce } from '@/components/hooks/useCreateOnce';
import { useField, useTextField } from '@/components/hooks/useField';
import AppText from '@/components/ui/AppText';
import ChevronRow from '@/components/ui/ChevronRow';
import Choice from '@/components/ui/Choice';
import FailureBanner from '@/components/ui/FailureBanner';
import Loading from '@/components/ui/Loading';
import SearchPicker from '@/components/ui/SearchPicker';
import Sheet from '@/components/ui/Sheet';
import SubmitButton from '@/components/ui/SubmitButton';
import TextField from '@/components/ui/TextField';
import type { OwnContact } from '@/src/domain/types';
import { deviceRegion } from '@/src/services/device/region';
import { saveContact } from '@/src/state/contacts';

export type ContactDraft = Pick<OwnContact, 'name' | 'relation'> & Partial<OwnContact>;

type Props = { draft: ContactDraft; onClose: () => void };

const RELATIONS = ['mother', 'father', 'parent', 'grandparent', 'neighbour', 'carer'] as const;

function Form({ draft, onClose, title, rules }: Props & { title: string; rules: PhoneRules }): ReactElement {
    const { t } = useTranslation();
    const countries = useCountries(rules);
    const [region, setRegion] = useState(
        () => rules.regionOfPhone(draft.phone ?? '') ?? rules.checkRegion(deviceRegion() ?? '').value,
    );
    const [pickingCountry, setPickingCountry] = useState(false);
    const name = useTextField('contactName', draft.name);
    const relation = useTextField('relation', draft.relation);
    const phone = useField(draft.phone ? rules.typedForm(draft.phone, draft.extension ?? null) : '', (typed) =>
        rules.checkPhone(typed, region),
    );
    const understood = rules.checkPhone(phone.text, region).value;
    const country = countries.find(({ value }) => value === region);

    const createOnce = useCreateOnce();
    const save = useAction(async () => {
        const [cleanName, cleanRelation, number] = [name.check(), relation.check(), phone.check()];
        if (!cleanName || !cleanRelation || !number) return;
        const details = { name: cleanName, relation: cleanRelation, phone: phone.text, region };
        await (draft.id ? saveContact(details, draft.id) : createOnce(details, saveContact));
        onClose();
    });

    if (pickingCountry) {
        return (
            <Sheet title={t('contacts.country')} onClose={() => setPickingCountry(false)}>
                <SearchPicker
                    searchLabel={t('contacts.searchCountry')}
                    options={countries}
                    value={region}
                    onPick={(picked) => {
                        setRegion(picked);
                        setPickingCountry(false);
                    }}
                />
            </Sheet>
        );
    }

    return (
        <Sheet
            title={title}
            dirty={name.changed || relation.changed || phone.changed}
            onClose={onClose}
            footer={
                <>
                    {/* By Save, where it is seen however far the form is scrolled. */}
                    <FailureBanner failure={phone.problem?.code === 'required' ? undefined : phone.problem} />
                    {understood && (
                        <View aria-live="polite">
                            <AppText variant="small">{t('contacts.willDial')}</AppText>
                            <PhoneNumber inFull {...understood} />
                        </View>
                    )}
                    <SubmitButton action={save} label={t('common.save')} />
                </>
            }
        >
            <EmergencyNotice />
            <TextField label={t('contacts.name')} field={name} autoCapitalize="words" autoComplete="off" />
            <TextField label={t('contacts.relation')} field={relation} />
            <Choice
                loose
                label={t('contacts.suggestions')}
                options={RELATIONS.map((key) => ({ value: t(`relations.${key}`), label: t(`relations.${key}`) }))}
                value={relation.text}
                onChange={relation.setText}
            />
            <ChevronRow
                icon="globe"
                label={t('contacts.country')}
                detail={country && `${country.label} ${country.detail}`}
                onPress={() => setPickingCountry(true)}
            />
            <TextField
                leftToRight
                label={t('contacts.phone')}
                field={{ ...phone, problem: phone.problem?.code === 'required' ? phone.problem : undefined }}
                aria-invalid={phone.problem !== undefined}
                inputMode="tel"
                autoComplete="off"
                onSubmitEditing={() => save.run()}
            />
            <AppText variant="small">
                {t(draft.sharedBusIds?.length ? 'contacts.editReaches' : 'contacts.privateAtFirst')}
            </AppText>
        </Sheet>
    );
}

export default function ContactForm({ draft, onClose }: Props): ReactElement {
    const { t } = useTranslation();
    const rules = usePhoneRules();
    const title = t(draft.id ? 'contacts.edit' : 'contacts.add');
    if (rules.value) return <Form draft={draft} title={title} rules={rules.value} onClose={onClose} />;
    return (
        <Sheet title={title} onClose={onClose}>
            <EmergencyNotice />
            <Loading failure={rules.failure} onRetry={rules.reload} />
        </Sheet>
    );
}
