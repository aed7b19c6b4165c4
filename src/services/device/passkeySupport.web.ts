export function mayHavePasskeys(): boolean {
    return isSecureContext;
}
