/** The rows of the in-memory server. Rows are never mutated, so a shallow copy can roll them back. */
export class MemoryTables {
  private rowsByTable = new Map<string, readonly object[]>();

  getTable<Row extends object>(name: string): MemoryTable<Row> {
    return new MemoryTable<Row>(
      () => (this.rowsByTable.get(name) ?? []) as readonly Row[],
      rows => this.rowsByTable.set(name, rows),
    );
  }

  /** Returns the function that restores every table to its current rows. */
  createCheckpoint(): () => void {
    const savedRows = new Map(this.rowsByTable);
    return () => (this.rowsByTable = savedRows);
  }

  /** The counterpart of ON DELETE CASCADE: deletes the rows of every table whose `column` is `id`. */
  deleteReferences(column: string, id: string): void {
    for (const name of this.rowsByTable.keys()) {
      this.getTable<Record<string, unknown>>(name).delete({[column]: id});
    }
  }
}

type Filter<Row> = Partial<Row> | ((row: Row) => boolean);

function isMatchingRow<Row extends object>(row: Row, filter: Filter<Row>): boolean {
  return typeof filter === 'function'
    ? filter(row)
    : Object.entries(filter).every(([column, value]) => row[column as keyof Row] === value);
}

class MemoryTable<Row extends object> {
  constructor(
    private readonly readRows: () => readonly Row[],
    private readonly writeRows: (rows: readonly Row[]) => void,
  ) {}

  list(filter: Filter<Row>): Row[] {
    return this.readRows().filter(row => isMatchingRow(row, filter));
  }

  find(filter: Filter<Row>): Row | undefined {
    return this.readRows().find(row => isMatchingRow(row, filter));
  }

  has(filter: Filter<Row>): boolean {
    return this.find(filter) !== undefined;
  }

  insert(row: Row): void {
    this.writeRows([...this.readRows(), row]);
  }

  /** Returns false, and inserts nothing, when a row matches `filter`. */
  insertIfAbsent(filter: Filter<Row>, row: Row): boolean {
    const isNew = !this.has(filter);
    if (isNew) {
      this.insert(row);
    }
    return isNew;
  }

  update(filter: Filter<Row>, fields: Partial<Row>): void {
    this.writeRows(
      this.readRows().map(row => (isMatchingRow(row, filter) ? {...row, ...fields} : row)),
    );
  }

  delete(filter: Filter<Row>): void {
    this.writeRows(this.readRows().filter(row => !isMatchingRow(row, filter)));
  }
}
