/** Thrown when the rules refuse a command. `message` is shown to the scorekeeper. */
export class CommandRejection extends Error {}
