import { idSchema } from '@homeroll/common/schemas/fields';
import { takenAtSchema } from '@homeroll/common/schemas/photo';
import { z } from 'zod';
import { ApiError } from '../http/ApiError.js';

const CURSOR_SEPARATOR = '_';

const positionSchema = z.tuple([
  idSchema,
  z.union([z.literal(''), takenAtSchema.regex(/^[\d-]+T[\d:]+(\.\d{1,3})?$/)]),
]);

function encodeCursor(row) {
  const position = [row.id, row.taken_at ?? ''].join(CURSOR_SEPARATOR);
  return Buffer.from(position).toString('base64url');
}

export function createInvalidCursorError() {
  return new ApiError('INVALID_INPUT', 'cursor is not a nextCursor value');
}

function decodeCursor(cursor) {
  const position = Buffer.from(cursor, 'base64url').toString();
  const { data } = positionSchema.safeParse(position.split(CURSOR_SEPARATOR));
  if (!data) {
    throw createInvalidCursorError();
  }
  return { id: data[0], takenAt: data[1] };
}

/**
 * Returns `{ rows, nextCursor }`: one keyset page of dated photos by capture
 * time, followed by undated photos in upload order.
 *
 * `selectSql` must end in a WHERE clause and select `id` and `taken_at`.
 * `takenAtColumn` and `idColumn` name the indexed columns to sort by. The first
 * page skips the index entries after `maxTakenAt`.
 */
export async function queryPhotoPage(db, query, { cursor, limit }) {
  const { selectSql, values, takenAtColumn, idColumn, isNewestFirst } = query;
  const maxTakenAt = query.maxTakenAt ?? 'infinity';
  const after = cursor ? decodeCursor(cursor) : null;
  const [firstParameter, secondParameter] = [1, 2].map(
    offset => `$${values.length + offset}`,
  );
  // The extra row shows whether another page follows.
  const rowLimit = limit + 1;
  const rows = [];

  async function appendRows(condition, conditionValues, order) {
    const result = await db.query(
      `${selectSql} AND ${condition}
       ORDER BY ${takenAtColumn} ${order}, ${idColumn} ${order}
       LIMIT $${values.length + conditionValues.length + 1}`,
      [...values, ...conditionValues, rowLimit - rows.length],
    );
    rows.push(...result.rows);
  }

  const direction = isNewestFirst ? 'DESC' : 'ASC';
  if (!after) {
    await appendRows(
      `${takenAtColumn} <= ${firstParameter}`,
      [maxTakenAt],
      direction,
    );
  } else if (after.takenAt) {
    await appendRows(
      `(${takenAtColumn}, ${idColumn}) ${isNewestFirst ? '<' : '>'}
       (${firstParameter}, ${secondParameter})`,
      [after.takenAt, after.id],
      direction,
    );
  }

  if (after && !after.takenAt) {
    await appendRows(
      `${takenAtColumn} IS NULL AND ${idColumn} > ${firstParameter}`,
      [after.id],
      'ASC',
    );
  } else if (rows.length < rowLimit) {
    await appendRows(`${takenAtColumn} IS NULL`, [], 'ASC');
  }

  return {
    rows: rows.slice(0, limit),
    nextCursor: rows.length > limit ? encodeCursor(rows[limit - 1]) : null,
  };
}
