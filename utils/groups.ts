const NO_MEMBERS: ReadonlySet<never> = new Set();

function asSet<T>(group: T | Set<T>): Set<T> {
  return group instanceof Set ? group : new Set([group]);
}

/** Sets of items by key. A key goes when its last item does. */
export class Groups<T extends object> {
  // Nearly every key has one item, which is held bare, to spare a set for each.
  private readonly groups = new Map<string, T | Set<T>>();

  get(key: string): ReadonlySet<T> {
    const group = this.groups.get(key);
    return group ? asSet(group) : NO_MEMBERS;
  }

  all(): [string, ReadonlySet<T>][] {
    return Array.from(this.groups, ([key, group]) => [key, asSet(group)]);
  }

  add(key: string, item: T): void {
    const group = this.groups.get(key);
    if (group !== item) this.groups.set(key, group ? asSet(group).add(item) : item);
  }

  delete(key: string, item: T): void {
    const group = this.groups.get(key);
    if (!group) return;
    const members = asSet(group);
    if (members.delete(item) && members.size === 0) this.groups.delete(key);
  }
}
