/** A problem with the developer's set-up. It is printed as one line, without a stack trace. */
export class StartupError extends Error {}
