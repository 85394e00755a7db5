/** Recording repeats four writes every few seconds, and each rack some forty writes and reads. */
const MOST_KEPT = 64;

/** The statements that were run last, still prepared. One that is in use is not among them. */
export class KeptStatements<Statement> {
  private readonly bySql = new Map<string, Statement>();

  take(sql: string): Statement | undefined {
    const statement = this.bySql.get(sql);
    this.bySql.delete(sql);
    return statement;
  }

  /** Gives the one that made room, if any, for the caller to finalize. */
  keep(sql: string, statement: Statement): Statement | undefined {
    const [oldest = sql] = this.bySql.size < MOST_KEPT ? [] : this.bySql.keys();
    const dropped = this.take(sql) ?? this.take(oldest);
    this.bySql.set(sql, statement);
    return dropped;
  }

  takeAll(): Statement[] {
    const all = [...this.bySql.values()];
    this.bySql.clear();
    return all;
  }
}
