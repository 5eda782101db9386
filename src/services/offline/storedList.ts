import type {AccountStorage} from './accountStorage';

interface ListState<Entry> {
  entries: Entry[];
  /** The last write failed, so the latest changes are in memory only. */
  writeFailed: boolean;
}

/** Changes show at once and are stored behind. No method ever rejects. */
export interface StoredList<Entry> {
  load(): Promise<void>;
  state(): ListState<Entry>;
  subscribe(onChange: () => void): () => void;
  get(id: string): Entry | undefined;
  /** Adds the entry at the end, in place of any with the same id. */
  put(entry: Entry): Promise<void>;
  remove(id: string): Promise<void>;
  /** Writes whatever is not stored yet. */
  flush(): Promise<void>;
}

interface ListFormat<Entry> {
  key: string;
  version: number;
  isEntry(value: unknown): value is Entry;
}

/** A line of JSON for each entry, so that damage to one spares the others. */
function toLines<Entry>(entries: Entry[], {version}: ListFormat<Entry>) {
  return entries.map(entry => JSON.stringify({version, entry})).join('\n');
}

function fromLines<Entry>(text: string, format: ListFormat<Entry>): Entry[] {
  return text.split('\n').flatMap(line => {
    try {
      const {version, entry} = JSON.parse(line);
      return version === format.version && format.isEntry(entry) ? [entry] : [];
    } catch {
      return [];
    }
  });
}

export function createStoredList<Entry extends {id: string}>(
  storage: AccountStorage,
  format: ListFormat<Entry>,
): StoredList<Entry> {
  const listeners = new Set<() => void>();
  let state: ListState<Entry> = {entries: [], writeFailed: false};
  let storedText: string | undefined;
  let lastWrite = Promise.resolve();

  const get = (id: string) => state.entries.find(entry => entry.id === id);
  const without = (id: string) =>
    state.entries.filter(entry => entry.id !== id);

  function update(changes: Partial<ListState<Entry>>) {
    state = {...state, ...changes};
    listeners.forEach(listener => listener());
  }

  async function read() {
    storedText = (await storage.getItem(format.key)) ?? '';
    const earlier = fromLines(storedText, format).filter(({id}) => !get(id));
    update({entries: [...earlier, ...state.entries]});
  }

  async function write() {
    // If the read at launch failed, writing now would wipe what it missed.
    if (storedText === undefined) {
      await read();
    }
    const text = toLines(state.entries, format);
    if (text !== storedText) {
      await storage.setItem(format.key, text);
      storedText = text;
    }
  }

  function report(writeFailed: boolean) {
    if (writeFailed !== state.writeFailed) {
      update({writeFailed});
    }
  }

  function flush() {
    lastWrite = lastWrite.then(write).then(
      () => report(false),
      () => report(true),
    );
    return lastWrite;
  }

  return {
    load: () => read().catch(() => {}),
    state: () => state,
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
    get,
    put(entry) {
      update({entries: [...without(entry.id), entry]});
      return flush();
    },
    remove(id) {
      update({entries: without(id)});
      return flush();
    },
    flush,
  };
}
