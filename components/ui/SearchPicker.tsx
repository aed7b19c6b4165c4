import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '@/components/ui/AppText';
import ChevronRow from '@/components/ui/ChevronRow';
import TextField from '@/components/ui/TextField';
import { foldText, matchesSearch, toPlainCharacters } from '@/src/domain/text';

export type PickerOption<Value> = { value: Value; label: string; detail?: string };

type Props<Value> = {
    searchLabel: string;
    options: PickerOption<Value>[];
    value: Value | undefined;
    onPick: (value: Value) => void;
};

const SHOWN = 30;

/** For lists too long to scan, such as countries and time zones. The current choice stands first. */
export default function SearchPicker<Value extends string>({
    searchLabel,
    options,
    value,
    onPick,
}: Props<Value>): ReactElement {
    const { t } = useTranslation();
    const [text, setText] = useState('');
    const search = foldText(toPlainCharacters(text));
    const rank = (option: PickerOption<Value>): number => {
        if (!search) return option.value === value ? 0 : 1;
        const texts = [option.label, option.detail ?? '', option.value].map(foldText);
        return texts.includes(search) ? 0 : texts[0]?.startsWith(search) ? 1 : 2;
    };
    const found = options
        .filter((option) => matchesSearch(search, [option.label, option.detail ?? '', option.value]))
        .sort((one, other) => rank(one) - rank(other));

    return (
        <>
            <TextField
                compact
                autoFocus
                autoCorrect={false}
                label={searchLabel}
                field={{ text, setText }}
                onSubmitEditing={() => found[0] && onPick(found[0].value)}
            />
            {found.slice(0, SHOWN).map((option) => (
                <ChevronRow
                    key={option.value}
                    label={option.label}
                    detail={option.detail}
                    icon={option.value === value ? 'check' : undefined}
                    onPress={() => onPick(option.value)}
                />
            ))}
            {found.length === 0 && <AppText centered>{t('common.noMatch')}</AppText>}
            {found.length > SHOWN && <AppText centered>{t('common.searchForMore')}</AppText>}
        </>
    );
}
