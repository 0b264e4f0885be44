/** The file as a whole cannot be read; the message says why and what to do. */
export class UnreadableFile extends Error {}

export class FileTooLarge extends UnreadableFile {}
