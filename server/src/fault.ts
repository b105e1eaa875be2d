/** A failure in the server's own words. They quote no data, so unlike any other error's they are logged. */
export class Fault extends Error {}
