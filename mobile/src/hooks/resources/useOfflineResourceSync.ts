export function useOfflineResourceSync(): void {}
