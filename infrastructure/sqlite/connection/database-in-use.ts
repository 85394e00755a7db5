/** Another browser tab has the database open. */
export class DatabaseInUse extends Error {}
