const MAX_TAP_DISTANCE = 10;

/** On a phone, a swipe cancels the tap. In a browser, a mouse drag still ends with a click. */
export function suppressClickAfterDrag(): void {
  let startX = 0;
  window.addEventListener('pointerdown', (event) => (startX = event.clientX), { capture: true });
  window.addEventListener(
    'click',
    (event) => {
      const isFromPointer = event.detail > 0;
      if (isFromPointer && Math.abs(event.clientX - startX) > MAX_TAP_DISTANCE) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
