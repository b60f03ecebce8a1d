import { ApiError } from "./apiError";

export interface Cursor {
  generation: string;
  revision: number;
}

export function formatCursor({ generation, revision }: Cursor): string {
  return `${generation}.${revision}`;
}

export function parseCursor(text: string): Cursor {
  const [, generation, revision] = /^([\da-f-]{36})\.(\d{1,15})$/.exec(text) ?? [];
  if (!generation) throw new ApiError("invalid_request");
  return { generation, revision: Number(revision) };
}
