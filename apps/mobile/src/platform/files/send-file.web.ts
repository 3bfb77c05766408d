import type { ChosenFile, Reply, Transfer } from './contract';
import { exchange } from './exchange.web';

export async function sendFile(file: Pick<ChosenFile, 'content'>, transfer: Transfer): Promise<Reply> {
  const { status, content } = await exchange(transfer, file.content as Blob);
  return { status, body: await content.text() };
}
