/** Rows by primary key, in insertion order. A row is replaced and never mutated. */
export class Table<Row> extends Map<string, Row> {
    /** Follows a foreign key. */
    getRow(key: string): Row {
        const row = this.get(key);
        if (!row) throw new Error(`No row has the key ${key}`);
        return row;
    }

    findRow(predicate: (row: Row) => boolean): Row | undefined {
        return [...this.values()].find(predicate);
    }

    filterRows(predicate: (row: Row) => boolean): Row[] {
        return [...this.values()].filter(predicate);
    }

    updateRow(key: string, changes: Partial<Row>): Row | undefined {
        const row = this.get(key);
        if (row) this.set(key, { ...row, ...changes });
        return this.get(key);
    }

    /** Returns the deleted rows. */
    deleteRows(predicate: (row: Row) => boolean): Row[] {
        const entries = [...this].filter(([, row]) => predicate(row));
        for (const [key] of entries) this.delete(key);
        return entries.map(([, row]) => row);
    }
}
