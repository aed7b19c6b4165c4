import { ScrollViewStyleReset } from 'expo-router/html';
import type { ReactElement, ReactNode } from 'react';

import { palettes } from '@/src/theme/palette';

type Props = { children: ReactNode };

const { bar } = palettes.light.normal.tones;

// Two rings, so that one of them stands out on any surface.
const PAGE_STYLE = `
:focus-visible, div:has(> input[type=date]:focus-within) {
    outline: 3px solid var(--focus-ring) !important;
    outline-offset: 1px;
    box-shadow: 0 0 0 1px var(--page) !important;
}
div[tabindex="0"]:not([role]):focus-visible { outline-offset: -3px; }
#tab-bar { --focus-ring: ${bar.ink}; --page: ${bar.fill}; }
#text-ruler { position: absolute; width: 1rem; }
h1, h2, h3, div[dir] { hyphens: auto; hyphenate-limit-chars: 12 4 4; }
@media (prefers-reduced-motion: reduce) { * { animation: none !important; transition: none !important; } }
`;

export default function Page({ children }: Props): ReactElement {
    return (
        <html lang="en">
            <head>
                <meta charSet="utf-8" />
                <meta
                    name="viewport"
                    content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
                />
                <meta name="theme-color" content={bar.fill} />
                <link rel="manifest" href="/manifest.webmanifest" />
                <link rel="apple-touch-icon" href="/icon-192.png" />
                <ScrollViewStyleReset />
                <style dangerouslySetInnerHTML={{ __html: PAGE_STYLE }} />
            </head>
            <body>
                <div id="text-ruler" />
                {children}
            </body>
        </html>
    );
}
