// A URL without a host selects the Unix socket. Default installations on macOS and Linux
// accept the operating system user there without a password.
export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgresql:///bellwren_dev';
export const REDIS_URL = process.env.REDIS_URL || 'redis://127.0.0.1:6379';
