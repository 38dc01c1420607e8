/** Few enough that a slice of the costliest work takes a few milliseconds. */
const SLICE_ITEM_COUNT = 25;

/** Long work awaits it regularly, so that the caller can let the screens draw. */
export type YieldControl = () => Promise<void>;

export async function forEachInSlices<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
  yieldControl: YieldControl,
): Promise<void> {
  for (let index = 0; index < items.length; index += 1) {
    if (index % SLICE_ITEM_COUNT === 0) await yieldControl();
    visitItem(items[index], index);
  }
}
