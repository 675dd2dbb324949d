const NO_MEMBERS: ReadonlySet<never> = new Set();

/** Sets of items by key. A key goes when its last item does. */
export class Groups<T> {
  private readonly groups = new Map<string, Set<T>>();

  get(key: string): ReadonlySet<T> {
    return this.groups.get(key) ?? NO_MEMBERS;
  }

  all(): [string, ReadonlySet<T>][] {
    return [...this.groups];
  }

  add(key: string, item: T): void {
    this.groups.set(key, (this.groups.get(key) ?? new Set<T>()).add(item));
  }

  delete(key: string, item: T): void {
    const group = this.groups.get(key);
    if (group?.delete(item) && group.size === 0) this.groups.delete(key);
  }
}
