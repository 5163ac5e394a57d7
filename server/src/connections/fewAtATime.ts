const AT_ONCE = 4;

/** So that one slow connector holds up little, and a long backlog leaves room for requests. */
export async function fewAtATime<Item>(items: Item[], work: (item: Item) => Promise<unknown>): Promise<void> {
  const queue = items.values();
  const drain = async () => {
    for (const item of queue) await work(item);
  };
  await Promise.all(Array.from({ length: AT_ONCE }, drain));
}
