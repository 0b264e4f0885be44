/** A reason not to start that the operator can fix; its message is the whole report. */
export class StartupError extends Error {}
