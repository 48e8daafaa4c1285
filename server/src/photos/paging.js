import { idSchema } from '@homeroll/common/schemas/fields';
import { takenAtSchema } from '@homeroll/common/schemas/photo';
import { NIL as NIL_UUID } from 'uuid';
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

function decodeCursor(cursor) {
  const position = Buffer.from(cursor, 'base64url').toString();
  const { data } = positionSchema.safeParse(position.split(CURSOR_SEPARATOR));
  if (!data) {
    throw new ApiError('INVALID_INPUT', 'cursor is not a nextCursor value');
  }
  return { id: data[0], takenAt: data[1] };
}

async function listDatedRowsByIndex(db, query, { after, limit }) {
  const { selectSql, takenAtColumn, idColumn, isNewestFirst } = query;
  const [operator, direction] = isNewestFirst ? ['<', 'DESC'] : ['>', 'ASC'];
  const values = [...query.values, ...(after ? [after.takenAt, after.id] : [])];
  const positionSql = after
    ? `(${takenAtColumn}, ${idColumn}) ${operator} ($${values.length - 1}, $${values.length})`
    : `${takenAtColumn} IS NOT NULL`;
  const { rows } = await db.query(
    `${selectSql} AND ${positionSql}
     ORDER BY ${takenAtColumn} ${direction}, ${idColumn} ${direction}
     LIMIT $${values.length + 1}`,
    [...values, limit],
  );
  return rows;
}

async function listUndatedRows(db, query, { after, limit }) {
  const { selectSql, values, takenAtColumn, idColumn } = query;
  const { rows } = await db.query(
    `${selectSql} AND ${takenAtColumn} IS NULL
       AND ${idColumn} > $${values.length + 1}
     ORDER BY ${takenAtColumn}, ${idColumn} LIMIT $${values.length + 2}`,
    [...values, after?.id ?? NIL_UUID, limit],
  );
  return rows;
}

/**
 * Returns `{ rows, nextCursor }`: one keyset page of dated photos by capture
 * time, followed by undated photos in upload order.
 *
 * `query` is `{ selectSql, values, takenAtColumn, idColumn, isNewestFirst,
 * listDatedRows? }`. `selectSql` must end in a WHERE clause and select `id` and
 * `taken_at`. `takenAtColumn` and `idColumn` name the indexed columns to sort
 * by. `listDatedRows` replaces listDatedRowsByIndex, and takes its arguments.
 */
export async function queryPhotoPage(db, query, { cursor, limit }) {
  const { listDatedRows = listDatedRowsByIndex } = query;
  const after = cursor ? decodeCursor(cursor) : null;
  const isAfterUndatedPhoto = after?.takenAt === '';
  // The extra row shows whether another page follows.
  const rowLimit = limit + 1;

  const rows = isAfterUndatedPhoto
    ? []
    : await listDatedRows(db, query, { after, limit: rowLimit });
  if (rows.length < rowLimit) {
    const undatedRows = await listUndatedRows(db, query, {
      after: isAfterUndatedPhoto ? after : null,
      limit: rowLimit - rows.length,
    });
    rows.push(...undatedRows);
  }

  return {
    rows: rows.slice(0, limit),
    nextCursor: rows.length > limit ? encodeCursor(rows[limit - 1]) : null,
  };
}
