/** The messages that a page, or a script injected into it, posts to the app. */
export const JOINED_MESSAGE = 'kinlight:joined';
export const PLAYING_MESSAGE = 'kinlight:playing';
const SILENT_MESSAGE = 'kinlight:silent';

/**
 * Posts `JOINED_MESSAGE` once another participant's media plays. A preview does not count: a
 * camera's track names its device, and a canvas's track (a blurred background) has `requestFrame`.
 */
export const JOIN_DETECTION_SCRIPT = `(() => {
  const isRemoteTrack = (track) => {
    const { groupId, facingMode } = track.getSettings();
    return track.readyState === 'live' && !track.muted && !groupId && !facingMode && !track.requestFrame;
  };
  const isPlayingRemoteMedia = (element) =>
    !element.paused && element.currentTime > 0 && element.srcObject?.getTracks?.().some(isRemoteTrack);
  const intervalId = setInterval(() => {
    if (![...document.querySelectorAll('video, audio')].some(isPlayingRemoteMedia)) return;
    clearInterval(intervalId);
    window.ReactNativeWebView.postMessage('${JOINED_MESSAGE}');
  }, 500);
})();`;

/** Posts whether a class is playing. An embedded player cannot be inspected, so it counts as one. */
export const PLAYBACK_DETECTION_SCRIPT = `(() => {
  const isPlaying = (element) => element.tagName === 'IFRAME' ? element.clientWidth > 300 : !element.paused;
  setInterval(() => {
    const hasPlayback = [...document.querySelectorAll('video, audio, iframe')].some(isPlaying);
    window.ReactNativeWebView.postMessage(hasPlayback ? '${PLAYING_MESSAGE}' : '${SILENT_MESSAGE}');
  }, 2000);
})();`;
