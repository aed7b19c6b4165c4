import { useState, type ReactElement } from 'react';

import { useAction } from '@/components/hooks/useAction';
import { useVoice } from '@/components/hooks/useVoice';
import AppText from '@/components/ui/AppText';
import Choice from '@/components/ui/Choice';
import Sheet from '@/components/ui/Sheet';
import SubmitButton from '@/components/ui/SubmitButton';
import type { Child } from '@/src/domain/types';
import { linkGuardian } from '@/src/services/childrenApi';
import { writeToBus } from '@/src/state/buses';
import type { OpenBus } from '@/src/state/useBus';

type Props = { bus: OpenBus; child: Child; onClose: () => void };

export default function LinkGuardianSheet({ bus, child, onClose }: Props): ReactElement {
    const { t, format, names } = useVoice(bus.snapshot);
    const [chosenId, setChosenId] = useState<string>();
    const options = bus.snapshot.members
        .filter(({ userId }) => !child.guardianIds.includes(userId))
        .map(({ userId }) => ({ value: userId, label: names.member(userId) }))
        .sort((one, other) => format.compare(one.label, other.label));

    const link = useAction(async () => {
        if (!chosenId) return;
        await writeToBus(bus.id, () => linkGuardian(child.id, chosenId));
        onClose();
    });

    return (
        <Sheet
            title={t('children.link')}
            onClose={onClose}
            footer={options.length > 0 && <SubmitButton action={link} label={t('common.save')} disabled={!chosenId} />}
        >
            <AppText>
                {options.length > 0 ? t('children.linkText', { name: child.name }) : t('children.nobodyToLink')}
            </AppText>
            {options.length > 0 && (
                <Choice
                    loose
                    label={t('busSettings.members')}
                    options={options}
                    value={chosenId}
                    onChange={setChosenId}
                />
            )}
        </Sheet>
    );
}
