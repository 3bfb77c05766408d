import { second } from '@desk/core/model/time';

/** Resolves at the first request to stop. Later signals are ignored, since npm repeats the terminal's. */
export function stopAsked(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve());
    // npm signals only the shell that it runs us in, and some shells end without passing that on.
    if (!['start', 'npx'].includes(process.env.npm_lifecycle_event ?? '')) return;
    const shell = process.ppid;
    setInterval(() => process.ppid !== shell && resolve(), second / 4).unref();
  });
}
