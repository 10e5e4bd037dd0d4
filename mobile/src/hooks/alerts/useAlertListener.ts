export function useAlertListener(): void {}
