import pLimit, { type LimitFunction } from 'p-limit';

export type InLane = <Result>(lane: string, work: () => Promise<Result>) => Promise<Result>;

// One holds the lane's lock, and the next is ready to take it.
const connectionsPerLane = 2;

/** Queues a lane's writes in the process. At the database they would use up the pool, and hold up other lanes. */
export function queueByLane(): InLane {
  const lanes = new Map<string, { queue: LimitFunction; writes: number }>();
  return async (name, work) => {
    const lane = lanes.get(name) ?? { queue: pLimit(connectionsPerLane), writes: 0 };
    lanes.set(name, lane);
    lane.writes++;
    try {
      return await lane.queue(work);
    } finally {
      if (--lane.writes === 0) lanes.delete(name);
    }
  };
}
