import type { Locale } from '@/src/domain/locales';

/** English is bundled as the fallback; the others load when they are chosen. */
export const catalogLoaders: Partial<Record<Locale, () => Promise<{ default: object }>>> = {};
