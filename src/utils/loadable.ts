/** Data on its way to a screen. A react-query result is one. */
export interface Loadable<Value> {
  /** Undefined until known. Once known, it outlives errors and going offline. */
  data: Value | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
}

export interface LoadableList<Item> extends Loadable<Item[]> {
  /** Present while there may be more. */
  loadMore?: () => void;
}
