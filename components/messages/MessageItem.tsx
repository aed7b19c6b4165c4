import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { STATUS_ICONS } from '@/components/board/statusIcons';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Icon, { type IconName } from '@/components/ui/Icon';
import IconButton from '@/components/ui/IconButton';
import type { EntryData, Message } from '@/src/domain/types';
import { entrySentences, type Voice } from '@/src/i18n/sentences';
import { space } from '@/src/theme/metrics';

type Props = { message: Message; own: boolean; time: string; voice: Voice; onDelete: (messageId: string) => void };

function iconOf(data: EntryData): IconName {
    if (data.type === 'plan') return data.status ? STATUS_ICONS[data.status] : 'repeat';
    return 'label' in data ? 'sun' : 'users';
}

export default function MessageItem({
    message: { id, authorId, body, data, deletedAt },
    own,
    time,
    voice,
    onDelete,
}: Props): ReactElement {
    const { t, names } = voice;
    if (data) {
        return (
            <View accessible role="article" style={styles.entry}>
                <Icon name={iconOf(data)} size={16} />
                <View style={styles.words}>
                    {entrySentences(data, authorId, voice).map((sentence) => (
                        <AppText key={sentence} variant="small">
                            {sentence}
                        </AppText>
                    ))}
                    <AppText variant="footnote">{time}</AppText>
                </View>
            </View>
        );
    }

    return (
        <Card own={own} role="article" style={styles.post}>
            <View accessible style={styles.words}>
                <AppText variant="smallLabel">{t('board.source_day', { name: names.member(authorId), time })}</AppText>
                {deletedAt ? (
                    <AppText variant="small">{t('messages.deleted')}</AppText>
                ) : (
                    <AppText selectable>{body}</AppText>
                )}
            </View>
            {own && !deletedAt && (
                <IconButton bare icon="trash-2" label={t('messages.delete')} onPress={() => onDelete(id)} />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    entry: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
    post: { flexDirection: 'row', gap: 0, paddingVertical: 10, paddingEnd: space.sm },
    words: { flex: 1, gap: 2 },
});
