import type { ReactElement, Ref } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';

type Props = ScrollViewProps & { ref?: Ref<ScrollView> };

/** On the web it takes the focus, so that the keyboard can scroll text that has no control in it. */
export default function Scroller(props: Props): ReactElement {
    return (
        <ScrollView keyboardShouldPersistTaps="handled" tabIndex={Platform.OS === 'web' ? 0 : undefined} {...props} />
    );
}
