import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';

import { useConfirmation } from '@/components/hooks/useConfirmation';
import { useLoad } from '@/components/hooks/useLoad';
import { useVoice } from '@/components/hooks/useVoice';
import Composer from '@/components/messages/Composer';
import MessageItem from '@/components/messages/MessageItem';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import List from '@/components/ui/List';
import Loading from '@/components/ui/Loading';
import { deleteMessage } from '@/src/services/messagesApi';
import { writeToBus } from '@/src/state/buses';
import { loadThread, markThreadRead } from '@/src/state/thread';
import type { OpenBus } from '@/src/state/useBus';
import { useToday } from '@/src/state/walk';

type Props = { bus: OpenBus };

export default function Thread({ bus: { id: busId, snapshot, userId } }: Props): ReactElement {
    const voice = useVoice(snapshot);
    const { t, format } = voice;
    const { timeZone } = snapshot.bus;
    const today = useToday(timeZone);
    const focused = useIsFocused();
    const [pages, setPages] = useState(1);
    const [confirm, confirmation] = useConfirmation();

    // Every post raises the bus's revision, which is what keeps the thread live.
    const load = useCallback(() => loadThread(busId, pages), [busId, pages]);
    const { value: thread, failure, reload } = useLoad(focused ? load : null, snapshot.revision);

    const latestId = thread?.messages.at(-1)?.id;
    useEffect(() => {
        if (focused && latestId) markThreadRead(busId).catch(() => undefined);
    }, [focused, latestId, busId]);

    const askToDelete = (messageId: string): void =>
        confirm({
            title: t('messages.deleteTitle'),
            lines: [t('messages.deleteText')],
            confirmLabel: t('common.delete'),
            onConfirm: () => writeToBus(busId, () => deleteMessage(busId, messageId)),
        });

    return (
        <>
            <List
                key={String(thread !== undefined)}
                fromEnd
                itemHeight={70}
                items={thread?.messages ?? []}
                keyOf={({ id }) => id}
                header={
                    thread?.hasMore ? (
                        <Button tone="plain" label={t('messages.earlier')} onPress={() => setPages(pages + 1)} />
                    ) : undefined
                }
                renderItem={(message) => (
                    <MessageItem
                        message={message}
                        own={message.authorId === userId}
                        time={format.moment(message.createdAt, timeZone, today)}
                        voice={voice}
                        onDelete={askToDelete}
                    />
                )}
                footer={
                    <>
                        {(!thread || failure) && <Loading failure={failure} onRetry={reload} />}
                        {thread?.messages.length === 0 && (
                            <EmptyState
                                icon="message-circle"
                                title={t('messages.emptyTitle')}
                                text={t('messages.emptyText')}
                            />
                        )}
                    </>
                }
            />
            <Composer busId={busId} />
            {confirmation}
        </>
    );
}
