// A browser has no lock of this kind, so it can never be turned on there.

export async function canCheckOwner(): Promise<boolean> {
  return false;
}

export async function isOwner(): Promise<boolean> {
  return false;
}

export function Topmost(): null {
  return null;
}
