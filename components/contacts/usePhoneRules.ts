import { lazyModule } from '@/components/hooks/lazyModule';

export type PhoneRules = typeof import('@/src/domain/phone');

/** Every country's number plan is large, so it loads after the Board. Calling never waits for it. */
export const usePhoneRules = lazyModule<PhoneRules>(() => import('@/src/domain/phone'));
