export type Trial = { id: string };
