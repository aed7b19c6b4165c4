import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Banner from '@/components/ui/Banner';
import Bar from '@/components/ui/Bar';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import Inline from '@/components/ui/Inline';
import { space } from '@/src/theme/metrics';
import { BAR_TEXT_SCALE } from '@/src/theme/typography';

export type SheetProps = {
    title: string;
    eyebrow?: string;
    onClose: () => void;
    /** Holds typed text, so closing asks first. */
    dirty?: boolean;
    /** Stays in view under the title. */
    pinned?: ReactNode;
    /** Stays in view at the foot. */
    footer?: ReactNode;
    children: ReactNode;
};

type SheetParts = { head: ReactElement; foot: ReactElement | null; requestClose: () => void };

/** What the phone's sheet and the web's have in common. */
export function useSheetParts({ title, eyebrow, onClose, dirty, pinned, footer }: SheetProps): SheetParts {
    const { t } = useTranslation();
    const [asking, setAsking] = useState(false);
    const requestClose = (): void => (dirty ? setAsking(true) : onClose());

    const head = (
        <View style={styles.head}>
            <View style={styles.titleRow}>
                <IconButton bare icon="x" label={t('common.close')} onPress={requestClose} />
                <View style={styles.titles}>
                    {eyebrow ? (
                        <AppText variant="capitals" maxScale={BAR_TEXT_SCALE}>
                            {eyebrow}
                        </AppText>
                    ) : null}
                    <AppText variant="title" level={2} maxScale={BAR_TEXT_SCALE}>
                        {title}
                    </AppText>
                </View>
            </View>
            <Bar>{pinned}</Bar>
        </View>
    );

    const question = (
        <>
            <Banner tone="warning" text={t('common.discardQuestion')} />
            <Inline>
                <Button small label={t('common.keepEditing')} onPress={() => setAsking(false)} style={styles.answer} />
                <Button small tone="danger" label={t('common.discard')} onPress={onClose} style={styles.answer} />
            </Inline>
        </>
    );
    const footContent = asking ? question : footer;

    return {
        head,
        foot: footContent ? (
            <View style={styles.foot}>
                <Bar>{footContent}</Bar>
            </View>
        ) : null,
        requestClose,
    };
}

export const sheetBody = { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg };

const styles = StyleSheet.create({
    head: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
    // Reversed, so that the title is read last, straight before what is pinned.
    titleRow: { flexDirection: 'row-reverse', alignItems: 'center', gap: space.sm },
    titles: { flex: 1 },
    foot: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
    answer: { flexGrow: 1 },
});
