import { useState, type ReactElement } from 'react';

import LinkGuardianSheet from '@/components/bus/LinkGuardianSheet';
import { useConfirmation } from '@/components/hooks/useConfirmation';
import { useVoice } from '@/components/hooks/useVoice';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import IconButton from '@/components/ui/IconButton';
import Inline from '@/components/ui/Inline';
import RenameSheet from '@/components/ui/RenameSheet';
import type { Child } from '@/src/domain/types';
import { removeChild, renameChild, unlinkGuardian } from '@/src/services/childrenApi';
import { writeToBus } from '@/src/state/buses';
import type { OpenBus } from '@/src/state/useBus';

type Props = { bus: OpenBus; child: Child };

export default function ChildSettings({ bus, child }: Props): ReactElement {
    const { t, format, names } = useVoice(bus.snapshot);
    const [sheet, setSheet] = useState<'rename' | 'link' | null>(null);
    const [confirm, confirmation] = useConfirmation();
    const { id, name } = child;
    const coGuardianIds = child.guardianIds.filter((guardianId) => guardianId !== bus.userId);

    const askToRemove = (): void =>
        confirm({
            title: t('children.removeTitle', { name }),
            lines: [
                coGuardianIds.length > 0
                    ? t('children.removeShared', { name, guardians: format.list(coGuardianIds.map(names.member)) })
                    : t('children.removeSole', { name }),
            ],
            confirmLabel: t('common.remove'),
            onConfirm: () => writeToBus(bus.id, () => removeChild(id)),
        });

    const askToUnlink = (guardianId: string): void =>
        confirm({
            title: t('children.unlinkName', { guardian: names.member(guardianId) }),
            lines: [t('children.unlinkText', { name, guardian: names.member(guardianId) })],
            confirmLabel: t('children.unlink'),
            onConfirm: () => writeToBus(bus.id, () => unlinkGuardian(id, guardianId)),
        });

    return (
        <Card own role="group" aria-label={name}>
            <Inline spread>
                <AppText variant="heading" level={2}>
                    {name}
                </AppText>
                <Inline>
                    <IconButton
                        icon="edit-2"
                        label={t('children.rename', { name })}
                        onPress={() => setSheet('rename')}
                    />
                    <IconButton icon="trash-2" label={t('children.removeName', { name })} onPress={askToRemove} />
                </Inline>
            </Inline>
            {coGuardianIds.map((guardianId) => (
                <Inline key={guardianId} spread>
                    <AppText>{t('children.coGuardian', { guardian: names.member(guardianId) })}</AppText>
                    {child.linkedBy[guardianId] === bus.userId && (
                        <Button
                            small
                            tone="plain"
                            label={t('children.unlink')}
                            spokenLabel={t('children.unlinkName', { guardian: names.member(guardianId) })}
                            onPress={() => askToUnlink(guardianId)}
                        />
                    )}
                </Inline>
            ))}
            <Button small tone="plain" icon="user-plus" label={t('children.link')} onPress={() => setSheet('link')} />
            {sheet === 'rename' && (
                <RenameSheet
                    title={t('children.rename', { name })}
                    label={t('children.name')}
                    kind="childName"
                    initial={name}
                    onSave={(next) => writeToBus(bus.id, () => renameChild(id, next))}
                    onClose={() => setSheet(null)}
                />
            )}
            {sheet === 'link' && <LinkGuardianSheet bus={bus} child={child} onClose={() => setSheet(null)} />}
            {confirmation}
        </Card>
    );
}
