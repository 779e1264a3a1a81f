export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** Accepts one plain address: no display name, comment, quoting or list. */
export function isValidEmail(email: string): boolean {
  return /^[^\s\p{Cc}@,;:<>()[\]\\"]{1,64}@(?:[\p{L}\p{N}-]{1,63}\.)+[\p{L}\p{N}-]{2,63}$/u.test(
    normalizeEmail(email),
  );
}
