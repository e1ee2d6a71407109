export type Connection = {
  id: string;
  assistantName: string;
  pairedAt: number;
  lastSeenAt: number;
};
