/** The sentence that users see for each error `code` of the API. */
export const ERROR_MESSAGES: Record<string, string> = {
  unauthorized: 'Please sign in again.',
  forbidden: "You don't have permission to do that.",
  not_found: "That's no longer available.",
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
};
