// SQLite binds neither booleans nor dates: flags are 0 or 1, and instants are milliseconds since 1970.
export type Flag = 0 | 1;
