export function useWeatherSync(): void {}
