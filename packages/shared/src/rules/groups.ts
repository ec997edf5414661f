/** Rows grouped under a key, such as records under their unit. */
export class Groups<Row extends { id: string }> {
  private readonly groups = new Map<string, Map<string, Row>>();

  add(key: string, row: Row): void {
    const group = this.groups.get(key);
    if (group) group.set(row.id, row);
    else this.groups.set(key, new Map<string, Row>().set(row.id, row));
  }

  remove(key: string, id: string): void {
    const group = this.groups.get(key);
    group?.delete(id);
    if (group?.size === 0) this.groups.delete(key);
  }

  rowsUnder(key: string): Row[] {
    return Array.from(this.groups.get(key)?.values() ?? []);
  }

  countUnder(key: string): number {
    return this.groups.get(key)?.size ?? 0;
  }
}
