import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { dayLabel } from '@/components/board/dayLabel';
import ScopeFields from '@/components/editor/ScopeFields';
import StandingRoutines from '@/components/editor/StandingRoutines';
import StatusChoice from '@/components/editor/StatusChoice';
import { toggled, useEditDraft } from '@/components/editor/useEditDraft';
import { useAction } from '@/components/hooks/useAction';
import { useVoice } from '@/components/hooks/useVoice';
import AppText from '@/components/ui/AppText';
import Chip from '@/components/ui/Chip';
import Choice from '@/components/ui/Choice';
import FailureBanner from '@/components/ui/FailureBanner';
import Inline from '@/components/ui/Inline';
import Section from '@/components/ui/Section';
import Sheet from '@/components/ui/Sheet';
import SubmitButton from '@/components/ui/SubmitButton';
import TextField from '@/components/ui/TextField';
import { childrenOf, sortByName } from '@/src/domain/board';
import { editProblem, firstDateOf } from '@/src/domain/scopes';
import { LEGS } from '@/src/domain/types';
import { describeScope, legsKey, previewSentences } from '@/src/i18n/sentences';
import { closeEditor, saveEdit, type EditorRequest } from '@/src/state/editor';
import type { OpenBus } from '@/src/state/useBus';
import { useToday } from '@/src/state/walk';
import { useTheme } from '@/src/theme/context';

type Props = { bus: OpenBus; request: EditorRequest };

const LEG_CHOICES = ['AM', 'PM', 'both'] as const;
/** The most lines, and the least room, with which the preview can stay beside Save. */
const PINNED_PREVIEW = { sentences: 5, height: 740 };

export default function StatusEditor({ bus, request }: Props): ReactElement {
    const { snapshot } = bus;
    const voice = useVoice(snapshot);
    const { t, format, names } = voice;
    const today = useToday(snapshot.bus.timeZone);
    const room = useWindowDimensions().height / useTheme().textScale;
    const draft = useEditDraft(request);
    const { edit, scope, childIds, status, note, choose } = draft;
    const ownChildren = sortByName(childrenOf(snapshot.children, bus.userId), format.compare);
    const problem = edit ? editProblem(edit, snapshot.holidays, today) : undefined;

    const save = useAction(async () => {
        const text = status === null ? '' : note.check();
        if (edit && text !== undefined)
            await saveEdit(bus, { ...edit, note: text || null }, today, request.status !== undefined);
    });

    const sentences = edit && !problem ? previewSentences(snapshot, edit, voice) : [];
    const pinPreview = sentences.length <= PINNED_PREVIEW.sentences && room >= PINNED_PREVIEW.height;
    const preview = (
        <View aria-live="polite">
            <FailureBanner failure={problem} />
            {!edit && <AppText variant="small">{t('editor.chooseStatus')}</AppText>}
            {sentences.map((sentence, index) => (
                <AppText key={sentence} variant={index === 0 ? 'smallLabel' : 'small'}>
                    {sentence}
                </AppText>
            ))}
        </View>
    );

    return (
        <Sheet
            eyebrow={scope.type === 'date' ? dayLabel(scope.date, today, t, format) : describeScope(scope, t, format)}
            title={t('editor.title', { names: format.list(childIds.map(names.child)) })}
            dirty={note.changed}
            onClose={closeEditor}
            footer={
                <>
                    {pinPreview && preview}
                    <SubmitButton
                        action={save}
                        label={t('common.save')}
                        disabled={!edit || problem !== undefined || (status !== null && note.problem !== undefined)}
                    />
                </>
            }
        >
            {ownChildren.length > 1 && (
                <Inline role="group" aria-label={t('board.group_own')}>
                    {ownChildren.map(({ id }) => {
                        const selected = childIds.includes(id);
                        const next = toggled(childIds, id);
                        return (
                            <Chip
                                key={id}
                                role="checkbox"
                                icon={selected ? 'check' : 'plus'}
                                label={names.child(id)}
                                selected={selected}
                                onPress={() => next.length > 0 && choose({ childIds: next })}
                            />
                        );
                    })}
                </Inline>
            )}
            <StatusChoice
                value={status}
                clearLabel={t(scope.type === 'routine' ? 'editor.stopRoutine' : 'editor.backToRoutine')}
                onChange={(next) => choose({ status: next })}
            />
            <Section title={t('editor.whichWalk')} level={3}>
                <Choice
                    label={t('editor.whichWalk')}
                    options={LEG_CHOICES.map((value) => ({ value, label: t(`legs.${value}`) }))}
                    value={legsKey(draft.legs)}
                    onChange={(value) => choose({ legs: value === 'both' ? [...LEGS] : [value] })}
                />
            </Section>
            <ScopeFields draft={draft} today={today} />
            {status !== null && <TextField label={t('editor.note')} field={note} />}
            {!pinPreview && preview}
            {(scope.type === 'routine' || status === null) && (
                <StandingRoutines
                    routines={snapshot.routines}
                    childIds={childIds}
                    from={firstDateOf(scope)}
                    voice={voice}
                />
            )}
        </Sheet>
    );
}
