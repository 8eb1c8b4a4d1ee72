function getOrigin(url: string): string | null {
  try {
    return new URL(url).origin;
  } catch {
    return null;
  }
}

/** Compares scheme, host and port exactly. */
export function isSameOrigin(url: string, allowedUrl: string): boolean {
  const origin = getOrigin(url);
  return origin !== null && origin !== 'null' && origin === getOrigin(allowedUrl);
}
