// A busy browser handles a touch late, and Gesture Handler does not pass its timestamp on.
let eventTime = 0;

for (const type of ['pointerdown', 'pointermove', 'pointerup']) {
  window.addEventListener(type, (event) => (eventTime = event.timeStamp), { capture: true });
}

export function getEventTime() {
  return eventTime;
}
