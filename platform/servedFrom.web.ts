export const servedFrom = (): string | undefined => location.origin;
