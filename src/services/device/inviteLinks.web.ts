export function onLink(listener: (url: string) => void): () => void {
    const take = (): void => listener(location.href);
    take();
    window.addEventListener('hashchange', take);
    return () => window.removeEventListener('hashchange', take);
}
