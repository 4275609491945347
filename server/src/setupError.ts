/** Something the operator can put right. Shown as its message, with no stack. */
export class SetupError extends Error {}
