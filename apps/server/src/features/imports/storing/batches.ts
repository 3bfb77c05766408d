import type { Run } from '../run';
import type { Group, Shelf } from '../stage';

/** A shelf's groups in portions that one short transaction can store, with the progress through them. */
export async function* batchesOf<Value>(
  run: Run,
  step: string,
  shelf: Shelf<Value>,
  most: number,
  weightOf: (group: Group<Value>) => number = () => 1,
): AsyncGenerator<Group<Value>[]> {
  const total = shelf.size();
  if (total === 0) return;
  run.begin(step);
  let [batch, weight, done]: [Group<Value>[], number, number] = [[], 0, 0];
  for (const group of shelf.groups()) {
    batch.push(group);
    done += group.values.length;
    if ((weight += weightOf(group)) < most && done < total) continue;
    yield batch;
    [batch, weight] = [[], 0];
    run.progress(done / total);
    await run.breathe();
  }
}
