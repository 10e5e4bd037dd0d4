export function useEmergencyListener(): void {}
