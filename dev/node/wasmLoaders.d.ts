import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { CanvasKit } from 'canvaskit-wasm';
import type sodium from 'libsodium-wrappers';

export function loadSqlite(): Promise<Sqlite3Static>;
export function loadCanvasKit(): Promise<CanvasKit>;
export function loadSodium(): Promise<typeof sodium>;
