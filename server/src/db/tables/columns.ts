/** An ISO string in UTC. */
export type Instant = string;

/** JSON text. */
export type Json = string;
