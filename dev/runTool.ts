type Cleanup = () => unknown;

type OnExit = (cleanup: Cleanup) => void;

/**
 * Runs a command's work, then its cleanups in reverse order, whether the work
 * ends, fails or is interrupted.
 */
export function runTool(work: (onExit: OnExit) => Promise<void>): void {
  const cleanups: Cleanup[] = [];
  let exiting = false;

  async function exit(code: number, error?: unknown) {
    if (exiting) {
      return;
    }
    exiting = true;
    if (error) {
      console.error(error);
    }
    for (const cleanup of cleanups.reverse()) {
      try {
        await cleanup();
      } catch (cleanupError) {
        console.error(cleanupError);
      }
    }
    process.exit(code);
  }

  process.on('SIGINT', () => exit(130));
  process.on('SIGTERM', () => exit(143));
  work(cleanup => cleanups.push(cleanup)).then(
    () => exit(0),
    error => exit(1, error),
  );
}
