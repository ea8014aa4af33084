/** A failure whose message is written for the inspector. No other error's text is ever shown. */
export class UserError extends Error {}
