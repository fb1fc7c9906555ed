/**
 * After a touch, a browser emulates a click at the same point. When a tap on the map opens a
 * screen, that click would press a control there. react-native-gesture-handler marks the views
 * that it handles with an inline `touch-action`.
 */
export function suppressEmulatedClicks() {
  window.addEventListener('touchend', (event) => {
    const isGestureTouch = event
      .composedPath()
      .some((target) => target instanceof HTMLElement && target.style.touchAction === 'none');
    if (isGestureTouch && event.cancelable) event.preventDefault();
  });
}
