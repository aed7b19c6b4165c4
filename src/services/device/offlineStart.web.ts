const IDLE_CHECK_MS = 1000;

function isMidTask(): boolean {
    const open = document.querySelectorAll('[role=dialog], textarea, input:not([type=date])');
    return Array.from(open).some((element) => element.getClientRects().length > 0);
}

/** A new release takes over at the first moment when a reload can lose nothing typed. */
function reloadWhenIdle(): void {
    if (isMidTask()) setTimeout(reloadWhenIdle, IDLE_CHECK_MS);
    else location.reload();
}

let prepared = false;

export function prepareOfflineStart(): void {
    // Pages served over plain HTTP get no service worker.
    if (prepared || __DEV__ || !('serviceWorker' in navigator)) return;
    prepared = true;
    const workers = navigator.serviceWorker;

    let controlled = workers.controller !== null;
    workers.addEventListener('controllerchange', () => {
        if (controlled) reloadWhenIdle();
        controlled = true;
    });

    const install = (): Promise<unknown> =>
        workers
            .register('/sw.js')
            .then((worker) => worker.update())
            .catch(() => undefined);
    void install();
    window.addEventListener('online', install);
    document.addEventListener('visibilitychange', () => document.hidden || install());
}
