import type { ReactElement, ReactNode } from 'react';

import { useAction } from '@/components/hooks/useAction';
import { useConfirmation } from '@/components/hooks/useConfirmation';
import { useCreateOnce } from '@/components/hooks/useCreateOnce';
import { useTextField } from '@/components/hooks/useField';
import { useVoice } from '@/components/hooks/useVoice';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import SubmitButton from '@/components/ui/SubmitButton';
import TextField from '@/components/ui/TextField';
import { namesakesOf } from '@/src/domain/board';
import { addChild } from '@/src/services/childrenApi';
import { writeToBus } from '@/src/state/buses';
import type { OpenBus } from '@/src/state/useBus';

type Props = { bus: OpenBus; first: boolean; onDone: () => void; children?: ReactNode };

export default function AddChildForm({ bus, first, onDone, children }: Props): ReactElement {
    const { t, format, names } = useVoice(bus.snapshot);
    const field = useTextField('childName');
    const createOnce = useCreateOnce();
    const [confirm, confirmation] = useConfirmation();

    const create = async (name: string, afterwards?: () => void): Promise<void> => {
        await writeToBus(bus.id, () => createOnce({ name }, (child) => addChild(bus.id, child)));
        field.setText('');
        afterwards?.();
    };

    const add = useAction(async (afterwards?: () => void) => {
        const name = field.check();
        if (!name) return;
        const guardianIds = [
            ...new Set(namesakesOf(bus.snapshot.children, name).flatMap((child) => child.guardianIds)),
        ];
        if (guardianIds.length === 0) return create(name, afterwards);
        confirm({
            harmless: true,
            title: t('children.sameTitle', { name }),
            lines: [
                guardianIds.includes(bus.userId)
                    ? t('children.sameOwn', { name })
                    : t('children.sameText', { name, guardians: format.list(guardianIds.map(names.member)) }),
                t('children.sameWhy'),
            ],
            cancelLabel: t('children.same'),
            confirmLabel: t('children.different'),
            onConfirm: () => create(name, afterwards),
        });
    });

    // A name left in the field was meant to be added.
    const finish = (): void => (field.text.trim() ? add.run(onDone) : onDone());

    return (
        <>
            <Card>
                <TextField
                    label={t('children.name')}
                    field={field}
                    autoCapitalize="words"
                    autoComplete="off"
                    onSubmitEditing={() => add.run()}
                />
                <SubmitButton action={add} icon="plus" tone={first ? 'main' : 'plain'} label={t('children.add')} />
                {confirmation}
            </Card>
            {children}
            <Button tone={first ? 'plain' : 'main'} label={t('children.toBoard')} onPress={finish} />
        </>
    );
}
