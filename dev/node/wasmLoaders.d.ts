import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { CanvasKit } from 'canvaskit-wasm';

export function loadSqlite(): Promise<Sqlite3Static>;
export function loadCanvasKit(): Promise<CanvasKit>;
