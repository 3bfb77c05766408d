// In this tab: a new one would be blocked as a pop-up, since the address comes from the server first.
export function leaveFor(url: string): void {
  location.assign(url);
}
