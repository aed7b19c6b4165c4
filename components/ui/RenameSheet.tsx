import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/hooks/useAction';
import { useTextField } from '@/components/hooks/useField';
import Sheet from '@/components/ui/Sheet';
import SubmitButton from '@/components/ui/SubmitButton';
import TextField from '@/components/ui/TextField';
import type { TextKind } from '@/src/domain/limits';

type Props = {
    title: string;
    label: string;
    kind: TextKind;
    initial: string;
    onSave: (name: string) => Promise<void>;
    onClose: () => void;
};

export default function RenameSheet({ title, label, kind, initial, onSave, onClose }: Props): ReactElement {
    const { t } = useTranslation();
    const field = useTextField(kind, initial);
    const save = useAction(async () => {
        const name = field.check();
        if (name) await onSave(name).then(onClose);
    });
    return (
        <Sheet
            title={title}
            dirty={field.changed}
            onClose={onClose}
            footer={<SubmitButton action={save} label={t('common.save')} />}
        >
            <TextField
                autoFocus
                label={label}
                field={field}
                autoCapitalize="words"
                onSubmitEditing={() => save.run()}
            />
        </Sheet>
    );
}
