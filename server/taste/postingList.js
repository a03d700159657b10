const INITIAL_CAPACITY = 8;
const GROWTH_FACTOR = 1.5;

/** An unordered list of integers. It takes half the memory of an Array, outside the heap. */
export class PostingList {
  length = 0;
  #values = new Int32Array(INITIAL_CAPACITY);

  /** Returns a view that is valid until the list changes. */
  getValues() {
    return this.#values.subarray(0, this.length);
  }

  add(value) {
    if (this.length === this.#values.length) {
      const grown = new Int32Array(Math.ceil(this.length * GROWTH_FACTOR));
      grown.set(this.#values);
      this.#values = grown;
    }
    this.#values[this.length] = value;
    this.length += 1;
  }

  /** `value` must be in the list. The last value takes its position. */
  remove(value) {
    this.length -= 1;
    this.#values[this.#values.indexOf(value)] = this.#values[this.length];
  }
}
