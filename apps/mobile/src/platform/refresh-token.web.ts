// The browser keeps the token in an HttpOnly cookie, which scripts can neither read nor write.

export async function loadRefreshToken(): Promise<string | undefined> {
  return undefined;
}

export async function keepRefreshToken(): Promise<void> {}
