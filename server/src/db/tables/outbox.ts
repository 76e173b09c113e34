export interface OutboxRow {
  id: string;
  userId: string;
  /** Which message it is. Its words are made as it is sent, so that they are true then. */
  kind: string;
  /** The id of the record that it is about. */
  about: string;
  attempts: number;
  queuedAt: number;
  /** While an instance is sending the message, the end of its lease. */
  dueAt: number;
}

export interface OutboxTables {
  outbox: OutboxRow;
}
