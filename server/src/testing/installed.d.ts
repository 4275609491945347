export const postgresProgram: (name: string) => string;
export const isPostgresInstalled: () => boolean;
export const isRedisInstalled: () => boolean;
