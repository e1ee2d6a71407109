/** A cryptographically secure source. */
export interface Random {
  /** Returns a lowercase version 4 UUID. */
  createUuid(): string;
  getUint16Values(count: number): number[];
}
