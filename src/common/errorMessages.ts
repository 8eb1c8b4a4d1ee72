export const APPROVAL_REQUIRED_MESSAGE =
  'You need auto-answer turned on to change contacts, plan meetings or link a tablet. Ask the owner to turn it on for you.';

/**
 * The sentence that users see for each error `code` of the API. A code that comes with `fields`
 * shows the field's sentence instead, and the codes of pairing and calls select a screen.
 */
export const ERROR_MESSAGES: Record<string, string> = {
  unauthorized: 'Please sign in again.',
  forbidden: "You don't have permission to do that.",
  not_found: "That's no longer available.",
  rate_limited: 'Too many tries. Please wait a while and try again.',

  camera_permission_denied: "Kinlight can't use the camera. Allow it in your phone's Settings.",
  video_too_long: 'That video is too long. Trim it to 60 seconds or less.',
  file_too_large: 'That file is too big. The limit is 50 MB.',
  image_too_large: 'That photo is too big. The limit is 80 megapixels.',
  file_unreadable: "That file is damaged or incomplete, so it can't be opened.",
  file_unsupported:
    "That kind of file won't play on the tablet. Use a photo, an MP4 video, or MP3, M4A, WAV or FLAC music.",
  file_missing: 'That file is no longer on this phone. Please choose it again.',
  device_storage_full: 'This phone is out of space. Free some up and try again.',
  media_quota_exceeded:
    "This tablet's storage is full. Deleting some photos, videos or music makes room.",
  server_storage_full: "Kinlight can't store files right now. We'll keep trying.",
  media_not_found: "That upload didn't finish. Please add the file again.",

  too_many_reminders: 'This tablet already has 200 reminders. Delete one to add another.',
  occurrence_not_due: 'A reminder can be marked done only on its day or later.',

  invalid_input: 'Please check what you entered and try again.',
  conflict: 'Someone else changed this at the same time. Please try again.',
  body_too_large: 'That is too large to send.',
  unavailable: "Kinlight isn't answering right now. Please try again in a moment.",
  upgrade_required: 'This needs Kinlight Plus.',
  owner_required: 'A tablet needs an owner. Transfer it to someone else first.',
  approver_required: APPROVAL_REQUIRED_MESSAGE,
  upload_interrupted: "That upload didn't finish. Please try again.",
  internal_error: 'Something went wrong on our side. Please try again.',
  too_many_meetings: 'This tablet already has 200 meetings. Delete one to add another.',

  mail_unavailable: "We couldn't send the e-mail. Try again in a few minutes.",
  too_many_tablets: 'This account has as many tablets as it can hold.',
  family_answer_limit: 'Sunny can keep up to 50 answers. Delete one to add another.',
  too_many_tracks: 'A tablet can hold 500 songs. Delete some to add more.',
};
