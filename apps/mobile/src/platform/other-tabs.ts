// A phone runs one copy of the app, so there is nobody to wait for or to follow.

export function inTurn<Result>(_name: string, work: () => Promise<Result>): Promise<Result> {
  return work();
}

export function reloadWhen(_preference: string, _outdates: (value: string | null) => boolean): void {}
