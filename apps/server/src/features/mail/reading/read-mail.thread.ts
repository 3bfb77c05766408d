import { parentPort } from 'node:worker_threads';
import { readings, type RawMail } from './prepare-mail';

// A rejection ends the thread, and reaches the reader as its error.
parentPort?.on('message', ({ reading, raw }: { reading: keyof typeof readings; raw: RawMail }) => {
  void readings[reading](raw).then((result) => parentPort?.postMessage(result));
});
