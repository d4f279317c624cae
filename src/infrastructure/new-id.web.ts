/** A version 4 UUID. Browsers hide `randomUUID` on plain HTTP, as when a phone opens a laptop's server. */
export function newId(): string {
  const random = crypto.getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, (_, at: number) =>
    ((random[at] ?? 0) % 16).toString(16),
  );
}
