import { useLoad, type Load } from '@/components/hooks/useLoad';
import { FailureError } from '@/src/services/failure';

/** Makes a hook for code that stays out of the first download. Once loaded, it is there on the first render. */
export function lazyModule<Module>(importModule: () => Promise<Module>): (wanted?: boolean) => Load<Module> {
    let loaded: Module | undefined;
    const load = (): Promise<Module> =>
        importModule().then(
            (module) => (loaded = module),
            () => Promise.reject(new FailureError({ code: 'unreachable' })),
        );

    return function useModule(wanted = true) {
        const result = useLoad(wanted && !loaded ? load : null);
        return { ...result, value: result.value ?? loaded };
    };
}
