/** The file as a whole cannot be imported. `message` tells the operator the cause and the fix. */
export class ImportError extends Error {}

/** One value cannot be parsed. `message` continues a sentence that starts with the value. */
export class FieldError extends Error {}
