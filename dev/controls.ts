/** Exposes a stand-in as `window.kinlight[name]`, for the browser console and Playwright. */
export function exposeControls(name: string, controls: object): void {
  const scope = window as { kinlight?: Record<string, object> };
  scope.kinlight = { ...scope.kinlight, [name]: controls };
}
