/** Only a browser starts a fling of its own after a drag on the stack. */
export function preventFling() {}
