export type CommunityServerEvents = Record<never, never>;
export type CommunityClientEvents = Record<never, never>;
