/** A fault in how the command was run. It is printed as it is, with no stack. */
export class UsageError extends Error {}
