/** A fault in the operator's setup. Its message has no member data, so the log includes it. */
export class StartupError extends Error {}
