export type UpstreamTables = Record<never, never>;
