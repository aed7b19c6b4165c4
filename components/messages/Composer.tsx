import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/components/hooks/useAction';
import AppText from '@/components/ui/AppText';
import FailureBanner from '@/components/ui/FailureBanner';
import IconButton from '@/components/ui/IconButton';
import TextField from '@/components/ui/TextField';
import { checkText } from '@/src/domain/text';
import { useOffline } from '@/src/state/connection';
import { postDraft, restoreDraft, setDraft, useDrafts } from '@/src/state/thread';
import { space } from '@/src/theme/metrics';
import { BAR_TEXT_SCALE } from '@/src/theme/typography';

type Props = { busId: string };

export default function Composer({ busId }: Props): ReactElement {
    const { t } = useTranslation();
    const offline = useOffline();
    const text = useDrafts(({ drafts }) => drafts[busId]?.body ?? '');
    const post = useAction(() => postDraft(busId));
    const { problem } = checkText(text, 'message');
    useEffect(() => void restoreDraft(busId), [busId]);

    return (
        <View style={styles.composer}>
            <FailureBanner failure={post.failure} onRetry={post.retry} />
            {offline && (
                <AppText variant="small" maxScale={BAR_TEXT_SCALE}>
                    {t('messages.offline')}
                </AppText>
            )}
            <View style={styles.row}>
                <View style={styles.field}>
                    <TextField
                        compact
                        multiline
                        label={t('messages.write')}
                        field={{
                            text,
                            setText: (body) => setDraft(busId, body),
                            problem: problem?.code === 'required' ? undefined : problem,
                        }}
                        style={styles.input}
                    />
                </View>
                <IconButton
                    icon="send"
                    tone="main"
                    label={t('messages.send')}
                    disabled={offline || problem !== undefined}
                    onPress={post.run}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    composer: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.sm },
    row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    field: { flex: 1 },
    input: { maxHeight: 140 },
});
