export function useChatListener(): void {}
